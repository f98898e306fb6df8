paths:
  /rosters:
    get:
      operationId: listRosters
      summary: Lists the rosters changed after a cursor
      security: [{sessionToken: []}]
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: Records and tombstones in revision order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RosterPage'}
        default:
          $ref: './common.yaml#/components/responses/Error'
    put:
      operationId: saveRoster
      summary: Creates, edits or deletes a roster
      description: Fails with `record_limit_reached` (422, with `details.limit`) past 1,000 rosters.
      security: [{sessionToken: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RosterMutation'}
      responses:
        '200':
          description: The result, which is the same when `mutationId` is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RosterMutationResult'}
        default:
          $ref: './common.yaml#/components/responses/Error'
  /rosters/{id}:
    delete:
      operationId: deleteRoster
      summary: Deletes a roster and revokes its link
      description: The same as a PUT with null content, based on the current revision. Fails with `roster_not_found` (404).
      security: [{sessionToken: []}]
      parameters:
        - $ref: '#/components/parameters/RosterId'
      responses:
        '200':
          description: The tombstone.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RosterRecord'}
        default:
          $ref: './common.yaml#/components/responses/Error'
  /custom-cards:
    get:
      operationId: listCustomCards
      summary: Lists the custom cards changed after a cursor
      security: [{sessionToken: []}]
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: Records and tombstones in revision order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CustomCardPage'}
        default:
          $ref: './common.yaml#/components/responses/Error'
    put:
      operationId: saveCustomCard
      summary: Creates, edits or deletes a custom card
      description: Fails with `record_limit_reached` (422, with `details.limit`) past 500 custom cards.
      security: [{sessionToken: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CustomCardMutation'}
      responses:
        '200':
          description: The result, which is the same when `mutationId` is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CustomCardMutationResult'}
        default:
          $ref: './common.yaml#/components/responses/Error'
  /owned:
    get:
      operationId: listOwnedItems
      summary: Lists the owned items changed after a cursor
      security: [{sessionToken: []}]
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: Records and tombstones in revision order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OwnedItemPage'}
        default:
          $ref: './common.yaml#/components/responses/Error'
    put:
      operationId: saveOwnedItem
      summary: Sets the quantity of an owned item
      description: Fails with `record_limit_reached` (422, with `details.limit`) past 20,000 owned items.
      security: [{sessionToken: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OwnedItemMutation'}
      responses:
        '200':
          description: The result, which is the same when `mutationId` is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OwnedItemMutationResult'}
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  parameters:
    Since:
      name: since
      in: query
      description: The `cursor` of the previous page.
      schema: {$ref: '#/components/schemas/Revision'}
    RosterId:
      name: id
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Uuid'}
  schemas:
    Uuid:
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Revision:
      type: integer
      minimum: 0
      maximum: 9007199254740991
    NoRecord:
      enum: [null]

    RosterMutation:
      type: object
      additionalProperties: false
      required: [mutationId, id, baseRevision, updatedAt, sentAt, content]
      properties:
        mutationId: {$ref: '#/components/schemas/Uuid'}
        id: {$ref: '#/components/schemas/Uuid'}
        baseRevision: {$ref: '#/components/schemas/Revision'}
        updatedAt: {type: string, format: date-time}
        sentAt: {type: string, format: date-time}
        content: {$ref: './content.yaml#/components/schemas/RosterContent'}
    RosterRecord:
      type: object
      additionalProperties: false
      required: [id, revision, contentRevision, content, createdAt, updatedAt, deletedAt, visibility, shareSlug]
      properties:
        id: {type: string}
        revision: {$ref: '#/components/schemas/Revision'}
        contentRevision: {$ref: '#/components/schemas/Revision'}
        content: {$ref: './content.yaml#/components/schemas/RosterContent'}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        deletedAt: {type: string, format: date-time, nullable: true}
        visibility: {type: string, enum: [private, link, public]}
        shareSlug: {type: string, nullable: true}
    RosterMutationResult:
      type: object
      additionalProperties: false
      required: [savedId, savedRevision, record, conflictCopy]
      properties:
        savedId: {type: string}
        savedRevision: {$ref: '#/components/schemas/Revision'}
        record: {$ref: '#/components/schemas/RosterRecord'}
        conflictCopy: {oneOf: [{$ref: '#/components/schemas/RosterRecord'}, {$ref: '#/components/schemas/NoRecord'}]}
    RosterPage:
      type: object
      additionalProperties: false
      required: [records, cursor, hasMore]
      properties:
        records: {type: array, items: {$ref: '#/components/schemas/RosterRecord'}}
        cursor: {$ref: '#/components/schemas/Revision'}
        hasMore: {type: boolean}

    CustomCardMutation:
      type: object
      additionalProperties: false
      required: [mutationId, id, baseRevision, updatedAt, sentAt, content]
      properties:
        mutationId: {$ref: '#/components/schemas/Uuid'}
        id: {$ref: '#/components/schemas/Uuid'}
        baseRevision: {$ref: '#/components/schemas/Revision'}
        updatedAt: {type: string, format: date-time}
        sentAt: {type: string, format: date-time}
        content: {$ref: './content.yaml#/components/schemas/CustomCardContent'}
    CustomCardRecord:
      type: object
      additionalProperties: false
      required: [id, revision, contentRevision, content, createdAt, updatedAt, deletedAt]
      properties:
        id: {type: string}
        revision: {$ref: '#/components/schemas/Revision'}
        contentRevision: {$ref: '#/components/schemas/Revision'}
        content: {$ref: './content.yaml#/components/schemas/CustomCardContent'}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        deletedAt: {type: string, format: date-time, nullable: true}
    CustomCardMutationResult:
      type: object
      additionalProperties: false
      required: [savedId, savedRevision, record, conflictCopy]
      properties:
        savedId: {type: string}
        savedRevision: {$ref: '#/components/schemas/Revision'}
        record: {$ref: '#/components/schemas/CustomCardRecord'}
        conflictCopy: {oneOf: [{$ref: '#/components/schemas/CustomCardRecord'}, {$ref: '#/components/schemas/NoRecord'}]}
    CustomCardPage:
      type: object
      additionalProperties: false
      required: [records, cursor, hasMore]
      properties:
        records: {type: array, items: {$ref: '#/components/schemas/CustomCardRecord'}}
        cursor: {$ref: '#/components/schemas/Revision'}
        hasMore: {type: boolean}

    OwnedItemMutation:
      type: object
      additionalProperties: false
      required: [mutationId, id, baseRevision, updatedAt, sentAt, content]
      properties:
        mutationId: {$ref: '#/components/schemas/Uuid'}
        id: {type: string, description: '`itemType:itemId`'}
        baseRevision: {$ref: '#/components/schemas/Revision'}
        updatedAt: {type: string, format: date-time}
        sentAt: {type: string, format: date-time}
        content: {$ref: './content.yaml#/components/schemas/OwnedItemContent'}
    OwnedItemRecord:
      type: object
      additionalProperties: false
      required: [id, revision, contentRevision, content, createdAt, updatedAt, deletedAt]
      properties:
        id: {type: string}
        revision: {$ref: '#/components/schemas/Revision'}
        contentRevision: {$ref: '#/components/schemas/Revision'}
        content: {$ref: './content.yaml#/components/schemas/OwnedItemContent'}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        deletedAt: {type: string, format: date-time, nullable: true}
    OwnedItemMutationResult:
      type: object
      additionalProperties: false
      required: [savedId, savedRevision, record, conflictCopy]
      properties:
        savedId: {type: string}
        savedRevision: {$ref: '#/components/schemas/Revision'}
        record: {$ref: '#/components/schemas/OwnedItemRecord'}
        conflictCopy: {$ref: '#/components/schemas/NoRecord'}
    OwnedItemPage:
      type: object
      additionalProperties: false
      required: [records, cursor, hasMore]
      properties:
        records: {type: array, items: {$ref: '#/components/schemas/OwnedItemRecord'}}
        cursor: {$ref: '#/components/schemas/Revision'}
        hasMore: {type: boolean}
