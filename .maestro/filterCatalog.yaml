appId: com.rollcall.app
name: Filter the catalog in a sheet
---
- runFlow: subflows/launch.yaml
- tapOn: Affiliation
- tapOn: Skywatch
- tapOn: Show \d+ characters
- tapOn: Remove Skywatch
- assertNotVisible: Remove Skywatch
