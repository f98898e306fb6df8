# Leaves a valid, unsaved roster open in the editor.
appId: com.rollcall.app
---
- tapOn: Rosters
- tapOn: Import a roster
# On iOS, the label of a multiline field precedes its placeholder.
- tapOn: .*Paste it here, or type one card per line
- inputText: League night
- pressKey: Enter
- inputText: Stormcaller, Kestrel
- pressKey: Enter
- inputText: Ion Storm Hits the Grid, The Levee Gives Way, Standoff on Tollgate Bridge
- pressKey: Enter
- inputText: Vault Breach Downtown, Penguins Loose on the Metro, Meteorite in the Reservoir
- tapOn: Review
- tapOn: Import 8 cards
- assertVisible: Valid in Classic format.*
