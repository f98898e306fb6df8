appId: com.rollcall.app
name: Share a roster and open its link from a cold start
---
- runFlow: subflows/launch.yaml
- runFlow: subflows/importRoster.yaml
- tapOn: Roster actions
- tapOn: Share link.*
- runFlow: subflows/completeSignIn.yaml
- assertVisible: QR code of the link
- copyTextFrom: http.*/r/.*
- evalScript: ${output.slug = maestro.copiedText.split('/').pop()}
- stopApp
- openLink: rollcall://r/${output.slug}
# An iOS simulator asks before it opens a custom scheme for the first time.
- tapOn:
    text: Open
    optional: true
- extendedWaitUntil:
    visible: Copy to my rosters
    timeout: 60000
- tapOn: Back
- assertVisible: Search cards, abilities and rules
