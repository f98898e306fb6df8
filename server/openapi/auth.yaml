paths:
  /auth/request-code:
    post:
      operationId: requestCode
      summary: Emails a sign-in code
      description: Fails with `invalid_email` (400), `rate_limited` (429, with `details.retryAfterSeconds`) or `email_not_sent` (503).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeRequest'}
      responses:
        '200':
          description: The code was sent. The response is the same whether or not an account exists.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CodeDelivery'}
        default:
          $ref: './common.yaml#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchanges a code for tokens, and creates the user on first sign-in
      description: Fails with `wrong_code` (with `details.remainingAttemptCount`), `code_expired` or `too_many_attempts`, each 400.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeVerification'}
      responses:
        '200':
          description: The user is signed in.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInResult'}
        default:
          $ref: './common.yaml#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchanges a refresh token for new tokens
      description: The presented token stays valid until one of its successors is presented. Fails with `unauthorized` or `account_deleted`, each 401.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshTokenRequest'}
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Tokens'}
        default:
          $ref: './common.yaml#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes every token of one sign-in
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshTokenRequest'}
      responses:
        '204':
          description: The tokens are revoked, or were already invalid.
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  schemas:
    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {type: string}
    CodeDelivery:
      type: object
      additionalProperties: false
      required: [expiresInSeconds, resendAfterSeconds]
      properties:
        expiresInSeconds: {type: integer}
        resendAfterSeconds: {type: integer}
    CodeVerification:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: {type: string}
        code: {type: string, pattern: '^[0-9]{6}$'}
    RefreshTokenRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: {type: string}
    Tokens:
      type: object
      additionalProperties: false
      required: [sessionToken, refreshToken]
      properties:
        sessionToken: {type: string, description: Valid for 1 hour.}
        refreshToken: {type: string, description: Valid for 90 days after the last refresh.}
    SignInResult:
      type: object
      additionalProperties: false
      required: [sessionToken, refreshToken, user, isNewUser]
      properties:
        sessionToken: {type: string}
        refreshToken: {type: string}
        user: {$ref: './account.yaml#/components/schemas/User'}
        isNewUser: {type: boolean}
