appId: ${APP_ID}
---
- launchApp
- extendedWaitUntil: { visible: 'Open player, Tide', timeout: 60000 }
- tapOn: Open player, Tide
- tapOn: Play
- tapOn: Next chapter
- assertVisible: '.*Chapter 3.*'
# The chapter's clock moves only with sound.
- extendedWaitUntil: { visible: '0:(0[5-9]|[1-5]\d)', timeout: 30000 }
- tapOn: Pause
