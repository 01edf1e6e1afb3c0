appId: ${APP_ID}
---
- launchApp: { stopApp: false }
- tapOn: Open player, Tide
- tapOn: Next chapter
- tapOn: Skip forward 30 seconds
- tapOn: Pause
