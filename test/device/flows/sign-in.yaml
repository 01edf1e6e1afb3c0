appId: ${APP_ID}
---
- launchApp:
    clearState: true
    clearKeychain: true
- extendedWaitUntil: { visible: Server address, timeout: 60000 }
- tapOn: Server address
- inputText: ${ADDRESS}
# Enter moves on to the next field, and so brings it out from under the keyboard.
- pressKey: Enter
- tapOn: Username
- inputText: ${USERNAME}
- pressKey: Enter
- tapOn: Password
- inputText: ${PASSWORD}
- pressKey: Enter
- tapOn: Connect anyway
# iOS may offer to save the password.
- tapOn: { text: Not Now, optional: true }
- extendedWaitUntil: { visible: 'Tide.*', timeout: 30000 }
