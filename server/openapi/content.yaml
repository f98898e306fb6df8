# The content of synced records. The limits repeat domain/limits.js, and a test compares them.
components:
  schemas:
    ReferenceId:
      type: string
      description: The id of a catalog row or a custom card. It need not exist.
      minLength: 1
      maxLength: 200
    RosterContent:
      type: object
      nullable: true
      description: Null in a deletion and in a tombstone.
      additionalProperties: false
      required: [name, affiliationId, formatId, characterRefs, tacticCardIds, crisisCardIds, catalogVersion]
      properties:
        name: {type: string, maxLength: 60, pattern: '\S'}
        affiliationId: {type: string, nullable: true, minLength: 1, maxLength: 200}
        formatId: {type: string, nullable: true, minLength: 1, maxLength: 200}
        characterRefs:
          type: array
          maxItems: 100
          items:
            type: object
            additionalProperties: false
            required: [id, custom]
            properties:
              id: {$ref: '#/components/schemas/ReferenceId'}
              custom: {type: boolean}
        tacticCardIds: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/ReferenceId'}}
        crisisCardIds: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/ReferenceId'}}
        catalogVersion: {type: integer, minimum: 0}
    CustomCardContent:
      type: object
      nullable: true
      description: Null in a deletion and in a tombstone.
      additionalProperties: false
      required: [name, affiliationIds, threat, healthyStamina, injuredStamina, physicalDefense, energyDefense, attackDefense, speed, size, abilities]
      properties:
        name: {type: string, maxLength: 40, pattern: '\S'}
        affiliationIds: {type: array, maxItems: 10, items: {$ref: '#/components/schemas/ReferenceId'}}
        threat: {type: integer, minimum: 1, maximum: 10}
        healthyStamina: {type: integer, minimum: 1, maximum: 30}
        injuredStamina: {type: integer, minimum: 0, maximum: 30}
        physicalDefense: {type: integer, minimum: 0, maximum: 10}
        energyDefense: {type: integer, minimum: 0, maximum: 10}
        attackDefense: {type: integer, minimum: 0, maximum: 10}
        speed: {type: string, enum: [short, medium, long]}
        size: {type: integer, minimum: 0, maximum: 5}
        abilities: {type: array, maxItems: 12, items: {$ref: '#/components/schemas/CustomAbility'}}
    CustomAbility:
      type: object
      additionalProperties: false
      required: [name, type, text]
      properties:
        name: {type: string, maxLength: 100, pattern: '\S'}
        type: {type: string, enum: [attack, superpower, active, reactive, innate, leadership]}
        text: {type: string, maxLength: 1000}
        cost:
          anyOf:
            - {type: integer, nullable: true, minimum: 0, maximum: 20}
            - {type: string, enum: [X]}
        side: {type: string, nullable: true, enum: [healthy, injured, null]}
        damageType: {type: string, nullable: true, enum: [physical, energy, mystic, null]}
        range: {type: string, nullable: true, maxLength: 4, pattern: '\S'}
        strength: {type: integer, nullable: true, minimum: 0, maximum: 20}
    OwnedItemContent:
      type: object
      additionalProperties: false
      required: [itemType, itemId, quantity]
      properties:
        itemType: {type: string, enum: [box, miniature, card]}
        itemId: {$ref: '#/components/schemas/ReferenceId'}
        quantity: {type: integer, minimum: 0, maximum: 99, description: 0 means not owned.}
