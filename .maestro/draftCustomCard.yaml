appId: com.rollcall.app
name: Draft a custom card and find it after a restart
---
- runFlow: subflows/launch.yaml
- tapOn: Collection
- tapOn: Custom cards.*
- tapOn: New
- tapOn: Name your character
- inputText: Tin Jackal
- pressKey: Enter
- tapOn: Back
- tapOn: Keep as draft
- launchApp
- tapOn: Collection
- tapOn: Custom cards.*
- assertVisible: Tin Jackal.*
