appId: com.rollcall.app
name: Find a rule, bookmark it and see the bookmark after a restart
---
- runFlow: subflows/launch.yaml
- tapOn: Rules
- tapOn: Search rules and glossary
- inputText: newsstand
- tapOn: Attacks › Cover.*
- assertVisible: 1 of \d+
- tapOn: Bookmark this section
- assertVisible: Remove this section’s bookmark
- launchApp
- tapOn: Rules
- assertVisible: Continue reading Attacks.*
- scrollUntilVisible:
    element: Remove bookmark .*
