appId: com.rollcall.app
name: Export a roster to the clipboard and import it again
---
- runFlow: subflows/launch.yaml
- runFlow: subflows/importRoster.yaml
- tapOn: Valid in Classic format.*
- tapOn: Copy
- assertVisible: Roster copied
- launchApp
- tapOn: Rosters
- tapOn: Import a roster
- tapOn: Paste
- tapOn: Review
- assertVisible: Import 8 cards
