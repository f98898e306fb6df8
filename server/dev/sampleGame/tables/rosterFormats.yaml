- id: event
  name: Event
  maxCharacterCount: 10
  maxTacticCount: 10
  secureCrisisCount: 5
  extractCrisisCount: 5
  enforcesTacticAffiliation: false
  maxRestrictedCount: 2
  restrictedCardIds: [tactic-all-in-right-now, tactic-duct-tape, tactic-front-page-photo, tactic-taxi, tactic-third-coffee]
  bannedCardIds: [tactic-deja-vu, tactic-rush-hour]
