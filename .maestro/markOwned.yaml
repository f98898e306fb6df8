appId: com.rollcall.app
name: Mark a box set, find it marked after a restart, then clear the mark
---
- runFlow: subflows/launch.yaml
- tapOn: Account
- tapOn: Sign in
- runFlow: subflows/completeSignIn.yaml
- assertVisible: Everything is synced
- tapOn: Collection
- scrollUntilVisible:
    element: Own Big Foundry
- tapOn: Own Big Foundry
- assertVisible: Added Big Foundry and everything in it
- launchApp
- tapOn: Collection
- tapOn: Owned 1
- tapOn: Own Big Foundry
- assertVisible: Owned 0
- tapOn: Account
- assertVisible: Everything is synced
