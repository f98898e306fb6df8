appId: com.rollcall.app
name: Search for a card, flip it and open its image
---
- runFlow: subflows/launch.yaml
- tapOn: Search cards, abilities and rules
- inputText: stormcal
- tapOn:
    id: search-result
    index: 0
- assertVisible: Add to roster
- tapOn: Injured
- assertVisible: Stamina \d+ \(was \d+\)
- tapOn: View full image
- tapOn: Zoom in
- assertVisible: Zoom out
- tapOn: Close
- tapOn: Back
- assertVisible: Name matches
