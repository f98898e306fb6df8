# Leaves a valid, unsaved roster open in the editor.
appId: com.rollcall.app
---
- tapOn: Rosters
- tapOn: Import a roster
- tapOn: Paste it here, or type one card a line
- inputText: |-
    League night
    Stormcaller
    Kestrel
    Ion Storm Hits the Grid
    The Levee Gives Way
    Standoff on Tollgate Bridge
    Vault Breach Downtown
    Penguins Loose on the Metro
    Meteorite in the Reservoir
- tapOn: Review
- tapOn: Import 8 cards
- assertVisible: Valid in Classic format.*
