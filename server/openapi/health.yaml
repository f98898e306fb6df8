paths:
  /health:
    get:
      operationId: getHealth
      summary: Checks that the server can reach its database
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: {type: string, enum: [ok]}
        default:
          $ref: './common.yaml#/components/responses/Error'
