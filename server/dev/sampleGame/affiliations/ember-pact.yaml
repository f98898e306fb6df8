id: ember-pact
name: Ember Pact
color: '#c42b2b'
leaderIds: [cinder-king]

characters:
  - id: cinder-king
    name: Cinder King
    alterEgo: Aurelio Brandt
    threat: 5
    otherAffiliationIds: [iron-syndicate]
    exportCode: '90320101'
    emblem: golem-head
    text: The Great Fire was never put out. It was offered terms.
    healthy: {stamina: 7, speed: medium, size: 3, physicalDefense: 4, energyDefense: 4, mysticDefense: 3, keywords: [Burn, 'Immunity [Burn]']}
    injured: {stamina: 7, physicalDefense: 3, energyDefense: 5}
    abilities:
      - name: Coal Scepter
        attack: {damageType: physical, range: 2, strength: 6, cost: 0}
        text: |-
          Gain 1 {power}.
          {wild} The target gains Burn.
      - name: Royal Firestorm
        attack: {damageType: energy, range: A2, strength: 7, cost: 5}
        text: Every target gains Burn, damaged or not. A target that already had it is Pushed Short.
      - name: Hearth Tax
        type: innate
        text: When Cinder King starts his activation, he collects 1 {power} for every enemy with Burn, up to 3.
      - name: By Right of Kindling
        type: leadership
        text: '**Ember Pact.** Once a turn, a character in your squad may suffer 1 {damage} to change one of its attack dice from {blank} to {wild}.'

  - id: the-brimstone-notary
    name: The Brimstone Notary
    alterEgo: Ignatius Quill
    threat: 4
    otherAffiliationIds: [hollow-court]
    exportCode: '90330101'
    emblem: diablo-skull
    text: Initial here, here, and for eternity here.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 2, energyDefense: 4, mysticDefense: 5, keywords: ['Immunity [Burn]', 'Immunity [Jinx]']}
    injured: {stamina: 5}
    abilities:
      - name: Hot Wax Seal
        attack: {damageType: mystic, range: 3, strength: 5, cost: 0}
        text: 'Your opponent chooses one: the Notary gains 2 {power}, or the target gains Burn.'
      - name: Binding Clause
        type: active
        cost: 3
        text: Choose an enemy within range 3 and name Advance, attack or Interact. The next time it does that this round, it suffers 3 {damage}.
      - name: Small Print
        type: reactive
        cost: 2
        text: When an enemy within range 4 Heals or gains a Ward, the Notary receives that benefit instead.

  - id: matchstick-molly
    name: Matchstick Molly
    alterEgo: Molly Fenn
    threat: 2
    otherAffiliationIds: [street-saints]
    exportCode: '90340101'
    emblem: match-head
    text: In her version of the story, it is the town that ends up cold.
    healthy: {stamina: 4, speed: medium, size: 2, physicalDefense: 2, energyDefense: 3, mysticDefense: 2, keywords: [Stealth, 'Immunity [Burn]']}
    injured: {stamina: 3, speed: long}
    abilities:
      - name: Strike Anywhere
        attack: {damageType: energy, range: 2, strength: 4, cost: 0}
        text: Gain 1 {power} for each {blank} rolled, up to 2.
      - name: It Was Like That When I Got Here
        type: active
        cost: 2
        text: Put a fire Hazard touching a piece of Terrain within range 2. Molly then Advances Short.
      - name: The Whole Box
        type: innate
        text: When Molly is Downed or Defeated, each enemy within range 2 gains Burn.

  - id: salamandrine
    name: Salamandrine
    alterEgo: Zoë Marchetti
    threat: 3
    otherAffiliationIds: [wildkin]
    exportCode: '90350101'
    emblem: salamander
    text: Sleeps in the oven at Marchetti’s. The crust has won awards.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 3, energyDefense: 4, mysticDefense: 2, keywords: [Climb, Amphibious, 'Immunity [Burn]']}
    injured: {stamina: 5, speed: long}
    abilities:
      - name: Tongue of Flame
        attack: {damageType: energy, range: 3, strength: 5, cost: 0}
        text: |-
          Gain 1 {power}.
          {wild} Pull the target Short if it is Size 2 or less.
      - name: Keep the Tail
        type: reactive
        side: healthy
        cost: 3
        text: Once a game, when an attack would damage Salamandrine, she suffers none of it and Advances Short.
      - name: Bask
        type: innate
        text: When she ends her activation in a fire Hazard, she Heals 2.

  - id: sister-tallow
    name: Sister Tallow
    alterEgo: Bernadette Osei
    threat: 3
    exportCode: '90360101'
    emblem: candle-light
    text: She was taller when the vigil began.
    healthy: {stamina: 7, speed: short, size: 2, physicalDefense: 3, energyDefense: 2, mysticDefense: 4, keywords: ['Immunity [Bleed]']}
    injured: {stamina: 3, size: 1}
    abilities:
      - name: Votive Spark
        attack: {damageType: mystic, range: 4, strength: 4, cost: 0}
        text: |-
          Gain 1 {power}.
          {wild} The target gains Snare.
      - name: Both Ends
        type: active
        cost: 0
        text: Sister Tallow suffers up to 3 {damage}. An ally within range 3 Heals that much or gains that much {power}.
      - name: A Light in the Window
        type: innate
        text: When an ally within range 3 turns to its Injured side, it gains a Ward.

  - id: vitrine
    name: Vitrine
    alterEgo: Anaïs Verrier
    threat: 4
    exportCode: '90370101'
    emblem: crystal-shine
    text: The glassworks’ finest piece, and its last employee.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 2, energyDefense: 5, mysticDefense: 4, keywords: ['Immunity [Burn]', 'Immunity [Shock]']}
    injured: {stamina: 6, energyDefense: 3, keywords: [Bleed, 'Immunity [Burn]', 'Immunity [Shock]']}
    abilities:
      - name: Burning Lens
        side: healthy
        attack: {damageType: energy, range: 5, strength: 5, cost: 0}
        text: Gain 1 {power}. If Vitrine has already attacked this target this turn, add 2 dice and it gains Burn.
      - name: All Edges
        side: injured
        attack: {damageType: physical, range: A1, strength: 7, cost: 0}
        text: Gain 1 {power} for each target damaged.
      - name: Refract
        type: reactive
        cost: 2
        text: After Vitrine defends against an {energy} attack, an enemy within range 3 suffers 1 {damage} for each {block} she rolled.
      - name: Bell Jar
        type: active
        cost: 3
        text: Choose anyone within range 3, up to Size 3. It gains both Snare and a Ward.

tactics:
  - id: tactic-fan-the-embers
    name: Fan the Embers
    timing: active
    exportCode: '90270201'
    emblem: bellows
    text: An Ember Pact character pays 2 {power}. Move each fire Hazard up to Short, then give Burn to every enemy that is in one.
  - id: tactic-too-hot-to-hold
    name: Too Hot to Hold
    timing: active
    exportCode: '90280201'
    emblem: fire-ring
    text: An Ember Pact character that Contests a Site pays 3 {power}. This round, characters with Burn cannot Contest that Site.
  - id: tactic-signed-in-soot
    name: Signed in Soot
    timing: active
    exportCode: '90290201'
    emblem: scroll-quill
    text: |-
      An ally within range 2 of **The Brimstone Notary** gains 5 {power}.
      In every later Power Phase, it suffers 1 {damage}. Nothing can prevent this.
  - id: tactic-coronation-by-fire
    name: Coronation by Fire
    timing: reactive
    exportCode: '90300201'
    emblem: crenel-crown
    text: When **Cinder King** turns to his Injured side, he may pay 3 {power}. He has the superpower below for the rest of the game.
    abilities:
      - name: Scorched Procession
        type: innate
        text: After Cinder King Advances, put a fire Hazard where he started.
  - id: tactic-still-warm
    name: Still Warm
    timing: reactive
    exportCode: '90310201'
    emblem: burning-embers
    text: When an Ember Pact character is Defeated, put a Lasting fire Hazard where it stood. The token Contests for you as one Injured character.
