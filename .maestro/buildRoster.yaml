appId: com.rollcall.app
name: Build a roster as a guest, sign in to save it, then delete it
---
- runFlow: subflows/launch.yaml
- tapOn: Rosters
- tapOn: New Roster
- tapOn: Name your roster
- inputText: League night
- pressKey: Enter
- tapOn: Add characters
- tapOn: Search characters
- inputText: stormcal
- tapOn: Stormcaller.*
- tapOn: Done
- assertVisible: Reorder Stormcaller
- tapOn: Save
- runFlow: subflows/completeSignIn.yaml
- assertVisible: Edit roster
- tapOn: Roster actions
- scrollUntilVisible:
    element: Delete
- tapOn: Delete
- assertVisible: Delete “League night”\?
- tapOn: Delete
- assertVisible: My Rosters
