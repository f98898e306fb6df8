id: far-orbit
name: Far Orbit
color: '#0e7c86'
leaderIds: [ktharr-the-exile]

characters:
  - id: ktharr-the-exile
    name: K’Tharr the Exile
    alterEgo: K’Tharr Vess-Ommon
    threat: 5
    exportCode: '90050101'
    emblem: triton-head
    text: Once sovereign of eleven moons. Now chairs the tenants’ association.
    healthy: {stamina: 7, speed: medium, size: 3, physicalDefense: 4, energyDefense: 3, mysticDefense: 4, keywords: ['Immunity [Chill]']}
    injured: {stamina: 6, mysticDefense: 5}
    abilities:
      - name: Regalia Shard
        attack: {damageType: energy, range: 2, strength: 6, cost: 0}
        text: Gain 1 {power}, or 3 {power} if no ally is within range 3.
      - name: Sentence of Banishment
        attack: {damageType: mystic, range: 3, strength: 7, cost: 5}
        text: A damaged target Drops any Prize. You then Teleport it within range 3 of where it stands.
      - name: You Will Address Me Properly
        type: reactive
        cost: 2
        text: When an enemy of lower {threat} targets K’Tharr, its attack rolls no Bonus Dice.
      - name: Scattered Stars
        type: leadership
        text: '**Far Orbit.** A character in your squad with no ally within range 3 may Reroll 1 die in every roll, and counts twice when it Contests.'

  - id: apogee
    name: Apogee
    alterEgo: Marit Solheim
    threat: 4
    exportCode: '90090101'
    emblem: astronaut-helmet
    text: Her spacewalk lasted six hours. She was gone for thirty years.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 3, energyDefense: 4, mysticDefense: 3, keywords: [Flight, 'Immunity [Blight]']}
    injured: {stamina: 5, keywords: [Flight]}
    abilities:
      - name: Equal and Opposite
        attack: {damageType: physical, range: 3, strength: 5, cost: 0}
        text: Gain 1 {power}. You may Push the target Short if it is Size 3 or less. If you do, Push Apogee Short away from it.
      - name: Re-Entry
        attack: {damageType: energy, range: A1, strength: 7, cost: 5}
        text: |-
          Before choosing targets, Teleport Apogee within range 3.
          {wild} The target gains Burn.
      - name: Safety Tether
        type: active
        cost: 2
        text: Pull an ally within range 4 Medium. It loses Snare.
      - name: Suit Breach
        type: innate
        side: injured
        text: Enemies that end an Advance within range 1 of Apogee gain Chill.

  - id: senora-cometa
    name: Señora Cometa
    alterEgo: Inés Quiroga
    threat: 4
    otherAffiliationIds: [skywatch]
    exportCode: '90280101'
    emblem: comet-spark
    text: Visits the family every seventy-six years, and has remarks about the curtains.
    healthy: {stamina: 5, speed: long, size: 2, physicalDefense: 3, energyDefense: 4, mysticDefense: 3, keywords: [Flight, Chill, 'Immunity [Chill]']}
    injured: {stamina: 5}
    abilities:
      - name: Hailstorm
        attack: {damageType: physical, range: 3, strength: 5, cost: 0}
        text: |-
          Gain 1 {power}.
          {wild} The target gains Chill.
      - name: Ill Omen
        attack: {damageType: mystic, range: 5, strength: 5, cost: 3}
        text: The target gains Jinx. A Leader also gains Dread.
      - name: Long Ellipse
        type: innate
        text: If she ends her activation beyond range 5 of where she began it, she gains 2 {power} and a Ward.

  - id: good-dog-vostok
    name: Good Dog Vostok
    alterEgo: Pugovka
    threat: 2
    otherAffiliationIds: [wildkin]
    exportCode: '90290101'
    emblem: sitting-dog
    text: They threw a satellite. She brought it back.
    healthy: {stamina: 4, speed: medium, size: 1, physicalDefense: 2, energyDefense: 3, mysticDefense: 3, keywords: ['Immunity [Dread]']}
    injured: {stamina: 4}
    abilities:
      - name: Radio Bark
        attack: {damageType: energy, range: 2, strength: 4, cost: 0}
        text: Gain 1 {power}. A target with Stealth becomes Marked.
      - name: Orbital Fetch
        type: active
        cost: 3
        text: Pick up a loose Prize within range 3, as though Vostok had Interacted with it.
      - name: How Could You
        type: innate
        text: When an enemy attack damages Vostok, each ally within range 3 of her gains 1 {power}.

  - id: the-choir-of-io
    name: The Choir of Io
    alterEgo: Seven Voices
    threat: 3
    otherAffiliationIds: [night-circuit]
    exportCode: '90300101'
    emblem: jellyfish
    text: They crossed four hundred million miles to ask who wrote the hold music.
    healthy: {stamina: 5, speed: short, size: 3, physicalDefense: 2, energyDefense: 3, mysticDefense: 5, keywords: [Flight, Amphibious]}
    injured: {stamina: 4, size: 2, mysticDefense: 4}
    abilities:
      - name: Close Harmony
        attack: {damageType: mystic, range: 3, strength: 3, cost: 0}
        text: Gain 1 {power}. Add 1 die for each of your other characters within range 3 of the target.
      - name: Sing It Back
        type: reactive
        cost: X
        text: After an ally within range 3 uses an active superpower of cost X that names no character, the Choir uses it too.
      - name: Descant
        type: innate
        side: healthy
        text: Allies within range 2 roll 1 more {mystic} defense die.
      - name: Dirge for the Altos
        type: innate
        side: injured
        text: Enemies within range 2 roll 1 fewer {mystic} defense die.

  - id: perihelia
    name: Perihelia
    alterEgo: A Minor Sun
    threat: 7
    otherAffiliationIds: [ember-pact]
    exportCode: '90310101'
    emblem: heraldic-sun
    text: She is standing as far away as she can.
    healthy: {stamina: 9, speed: medium, size: 3, physicalDefense: 4, energyDefense: 6, mysticDefense: 4, keywords: [Flight, Burn, 'Immunity [Burn]']}
    injured: {stamina: 8, speed: short, size: 5, energyDefense: 5}
    abilities:
      - name: Prominence
        attack: {damageType: energy, range: 4, strength: 7, cost: 0}
        text: Gain 1 {power}, and 1 more for each {critical} rolled.
      - name: Coronal Storm
        attack: {damageType: energy, range: B5, strength: 8, cost: 5}
        text: Each target gains Shock. Machines also gain Stun.
      - name: Last Light
        side: injured
        attack: {damageType: energy, range: A3, strength: 10, cost: 10}
        text: Demolish all Terrain of Size 4 or less in the area. Perihelia is then Defeated.
      - name: Everything Falls Inward
        type: active
        cost: 3
        text: Everyone else within range 3 is Pulled Short, nearest first.
      - name: Main Sequence
        type: innate
        text: Perihelia gains 2 more {power} in each Power Phase. She cannot Carry a Prize or have Stealth or Cover.

tactics:
  - id: tactic-downlink
    name: Downlink
    timing: active
    exportCode: '90050201'
    emblem: beam-satellite
    text: |-
      A Far Orbit character pays 3 {power} and chooses a point within range 5.
      Each character within range 1 of that point takes an {energy} Test. Any that fails suffers 2 {damage} and gains Shock.
  - id: tactic-launch-window
    name: Launch Window
    timing: reactive
    exportCode: '90230201'
    emblem: apollo-capsule
    text: |-
      When you would deploy a Far Orbit character, keep it off the table instead.
      At the start of round 2, Teleport it anywhere beyond range 3 of every enemy. It gains 2 {power}.
  - id: tactic-one-sixth-gravity
    name: One-Sixth Gravity
    timing: active
    exportCode: '90240201'
    emblem: moon-orbit
    text: A Far Orbit character pays 2 {power}, or **Apogee** pays 1. Until the round ends, every Short Push, Pull or Throw is Medium, whoever causes it.
  - id: tactic-diplomatic-pouch
    name: Diplomatic Pouch
    timing: reactive
    exportCode: '90250201'
    emblem: passport
    text: When **K’Tharr the Exile** picks up a Prize, he may pay 2 {power}. For the rest of the round, an enemy must pay 2 more {power} for any attack that targets him.
  - id: tactic-signal-delay
    name: Signal Delay
    timing: reactive
    exportCode: '90260201'
    emblem: radar-dish
    text: When an attack would damage a Far Orbit character, it may pay 2 {power} to put the {damage} on this card. The character suffers it at the end of the next Power Phase.
