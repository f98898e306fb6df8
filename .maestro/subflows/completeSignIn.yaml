# Completes the open sign-in screen with a test login of the development server. Each field has the focus when it appears.
appId: com.rollcall.app
---
- assertVisible: Sign in to Rollcall
- inputText: ${MAESTRO_EMAIL}
- pressKey: Enter
- assertVisible: Check your email
- inputText: ${MAESTRO_CODE}
- assertNotVisible: Check your email
# The first sign-in creates the account and offers a display name, which Enter accepts.
- runFlow:
    when:
      visible: You’re on the team
    commands:
      - pressKey: Enter
