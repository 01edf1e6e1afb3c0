appId: ${APP_ID}
---
- tapOn: 'Tide.*'
- tapOn: Play
- assertVisible: Pause
- tapOn: Download
- extendedWaitUntil: { visible: Remove download, timeout: 120000 }
- pressKey: Home
