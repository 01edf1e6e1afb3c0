appId: ${APP_ID}
---
- launchApp
- extendedWaitUntil: { visible: 'Open player, Tide', timeout: 60000 }
