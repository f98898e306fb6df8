id: iron-syndicate
name: Iron Syndicate
color: '#b8541a'
leaderIds: [the-comptroller]

characters:
  - id: big-foundry
    name: Big Foundry
    alterEgo: Casimir Dudek
    threat: 6
    exportCode: '90130101'
    emblem: robot-golem
    text: When they closed the steelworks, he put it on and walked out.
    healthy: {stamina: 9, speed: short, size: 4, physicalDefense: 5, energyDefense: 4, mysticDefense: 2, keywords: [Armored, Anchored, 'Immunity [Burn]']}
    injured: {stamina: 7, speed: medium, physicalDefense: 4, keywords: [Anchored, Burn, 'Immunity [Burn]']}
    abilities:
      - name: Drop Forge
        attack: {damageType: physical, range: 2, strength: 7, cost: 0}
        text: |-
          Gain 2 {power} if this attack deals {damage}.
          {wild} Throw the target Short if it is Size 3 or less.
      - name: Slag Mortar
        attack: {damageType: energy, range: 4, strength: 6, cost: 3}
        text: Afterward, put a fire Hazard within range 1 of the target.
      - name: Feed the Furnace
        type: active
        cost: 1
        text: Demolish a piece of Terrain within range 1, up to Size 3. Big Foundry Heals as much as its Size.
      - name: Cracked Crucible
        type: innate
        side: injured
        text: After an attack damages Big Foundry, every other character within range 1 of him suffers 1 {damage}.

  - id: the-comptroller
    name: The Comptroller
    alterEgo: Lenore Ashby
    threat: 4
    exportCode: '90140101'
    emblem: cyborg-face
    text: She replaced her heart for tax reasons.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 3, energyDefense: 3, mysticDefense: 4, keywords: ['Immunity [Dread]']}
    injured: {stamina: 5}
    abilities:
      - name: Red Ink
        attack: {damageType: energy, range: 3, strength: 5, cost: 0}
        text: If this attack deals {damage}, Drain 1 from the target, or Drain 2 if it has more {power} than she does.
      - name: Liquidate
        attack: {damageType: energy, range: 3, strength: 4, cost: 4}
        text: Add 1 die for each {power} that the target has, up to 6 dice.
      - name: Line of Credit
        type: active
        cost: X
        text: An ally within range 4 gains X {power}. X is at most 3.
      - name: Compound Interest
        type: leadership
        text: '**Iron Syndicate.** At the end of the Power Phase, each character in your squad that has 4 or more {power} gains 1 more.'

  - id: blackdamp
    name: Blackdamp
    alterEgo: Gethin Pryce
    threat: 3
    otherAffiliationIds: [ember-pact]
    exportCode: '90150101'
    emblem: gas-mask
    text: Forty men went down Number Six shaft. Something with his name badge came up.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 3, energyDefense: 2, mysticDefense: 3, keywords: [Blight, 'Immunity [Blight]']}
    injured: {stamina: 5}
    abilities:
      - name: Bad Air
        attack: {damageType: energy, range: B3, strength: 4, cost: 0}
        text: |-
          Gain 1 {power} for each target damaged.
          {wild} The target gains Blight.
      - name: Vent the Seam
        type: active
        cost: 2
        text: Put a smoke Hazard within range 3. Each enemy in it takes a {physical} Test and gains Blight if it fails.
      - name: Canary
        type: reactive
        cost: 2
        text: After an enemy ends an Advance within range 2, Blackdamp may Advance Short.
      - name: No Naked Flames
        type: innate
        text: When Blackdamp gains Burn, he and every other character within range 2 suffer 1 {damage}. He then loses Burn.

  - id: mr-rivet
    name: Mr. Rivet
    alterEgo: Augustin Bello
    threat: 3
    exportCode: '90160101'
    emblem: android-mask
    text: He only wants you to stay where you are and think about the offer.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 4, energyDefense: 3, mysticDefense: 2, keywords: [Climb]}
    injured: {stamina: 5, physicalDefense: 3}
    abilities:
      - name: Pneumatic Persuader
        attack: {damageType: physical, range: 3, strength: 5, cost: 0}
        text: Gain 1 {power}. A damaged target within range 1 of Terrain gains Snare.
      - name: Final Notice
        attack: {damageType: physical, range: 1, strength: 7, cost: 3}
        text: Against a target with Snare, Sunder 2.
      - name: Patch Plate
        type: active
        cost: 2
        text: An ally within range 1 gains a Ward. If it is a Machine or Armored, it also Heals 1.

  - id: lodestone-lil
    name: Lodestone Lil
    alterEgo: Lilja Sorensen
    threat: 4
    otherAffiliationIds: [street-saints]
    exportCode: '90170101'
    emblem: magnet
    text: Owns the scrapyard. Everything in the city gets there eventually, some of it very fast.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 4, energyDefense: 3, mysticDefense: 3, keywords: [Climb]}
    injured: {stamina: 6, energyDefense: 2}
    abilities:
      - name: Hubcap Volley
        attack: {damageType: physical, range: 4, strength: 5, cost: 0}
        text: |-
          Gain 1 {power}.
          {wild} Another enemy within range 2 of the target suffers 1 {damage}.
      - name: North and South
        type: active
        cost: 2
        text: Choose another character within range 3 and Push or Pull it Short. It must be Size 2 or less, unless it is a Machine or Armored.
      - name: Tow-Away Zone
        type: active
        cost: X
        text: Lil hoists Terrain of Size X from within range 3, then Throws it Medium. X is at most 4.

  - id: temp-9
    name: Temp-9
    alterEgo: Asset 0009
    threat: 2
    otherAffiliationIds: [night-circuit, far-orbit, skywatch, street-saints]
    exportCode: '90180101'
    emblem: vintage-robot
    text: Nobody has told it what happened to the first eight.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 3, energyDefense: 2, mysticDefense: 2, keywords: [Machine]}
    abilities:
      - name: Staple
        attack: {damageType: physical, range: 2, strength: 4, cost: 0}
        text: '{wild} The target gains Snare.'
      - name: Other Duties as Assigned
        type: innate
        text: Temp-9 pays no {power} to Interact.
      - name: No Severance
        type: innate
        text: Temp-9 has no Injured side. When it is Defeated, share its {power} among allies within range 3.

tactics:
  - id: tactic-borrowed-time
    name: Borrowed Time
    timing: reactive
    exportCode: '90080201'
    emblem: pocket-watch
    text: |-
      When an Iron Syndicate character would be Downed, it may pay 3 {power}.
      It stays on its feet and suffers no more {damage} this round. When the Cleanup Phase starts, it is Downed and loses all its {power}.
  - id: tactic-protection-racket
    name: Protection Racket
    timing: active
    exportCode: '90090201'
    emblem: pay-money
    text: An Iron Syndicate character that Contests a Site pays 1 {power}. Each enemy that Contests the same Site must give it 2 {power} or suffer 2 {damage}.
  - id: tactic-double-shift
    name: Double Shift
    timing: reactive
    exportCode: '90100201'
    emblem: factory
    text: When an Iron Syndicate character finishes its second action, it may pay 3 {power} to take a third. It then suffers 2 {damage} and gains Stun.
  - id: tactic-tap-the-furnace
    name: Tap the Furnace
    timing: active
    exportCode: '90110201'
    emblem: foundry-bucket
    text: '**Big Foundry** suffers 2 {damage} and makes the attack below as a Free Attack.'
    abilities:
      - name: White-Hot Pour
        attack: {damageType: energy, range: B3, strength: 8, cost: 4}
        text: Each target gains Burn. Demolish all Terrain of Size 2 or less that the Beam crosses.
  - id: tactic-cook-the-books
    name: Cook the Books
    timing: reactive
    exportCode: '90120201'
    emblem: abacus
    text: After Victory Points are scored in a Cleanup Phase, **The Comptroller** may pay 6 {power} if your opponent scored more than you. Score 1 Victory Point.
