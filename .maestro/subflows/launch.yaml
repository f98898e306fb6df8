# Starts a fresh install and waits for the first catalog download.
appId: com.rollcall.app
---
- launchApp:
    clearState: true
    clearKeychain: true
- extendedWaitUntil:
    visible:
      id: catalog-entry
    timeout: 120000
