paths:
  /account:
    get:
      operationId: getAccount
      summary: Returns the signed-in user
      security: [{sessionToken: []}]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default:
          $ref: './common.yaml#/components/responses/Error'
    patch:
      operationId: updateAccount
      summary: Changes the display name
      description: Runs of whitespace are collapsed and the name is trimmed.
      security: [{sessionToken: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountUpdate'}
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default:
          $ref: './common.yaml#/components/responses/Error'
    delete:
      operationId: deleteAccount
      summary: Deletes the user with all their rosters, custom cards and owned items, and revokes their sessions
      security: [{sessionToken: []}]
      responses:
        '204':
          description: The rows are deleted.
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  schemas:
    User:
      type: object
      additionalProperties: false
      required: [id, email, displayName, createdAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        createdAt: {type: string, format: date-time}
    AccountUpdate:
      type: object
      additionalProperties: false
      required: [displayName]
      properties:
        displayName: {type: string, maxLength: 30, pattern: '\S'}
