id: skywatch
name: Skywatch
color: '#2563d9'
leaderIds: [stormcaller, captain-zenith]

characters:
  - id: stormcaller
    name: Stormcaller
    alterEgo: Imani Okafor
    threat: 4
    otherAffiliationIds: [wildkin]
    exportCode: '90010101'
    emblem: lightning-mask
    text: She read the evening forecast for nine years before anyone asked why it was never wrong.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 3, energyDefense: 4, mysticDefense: 3, keywords: [Flight, 'Immunity [Shock]']}
    injured: {stamina: 5, energyDefense: 5}
    abilities:
      - name: Arc Lash
        attack: {damageType: energy, range: 4, strength: 5, cost: 0}
        text: |-
          Gain 1 {power} for each {damage} dealt.
          {wild} The target gains Shock.
      - name: Downburst
        attack: {damageType: physical, range: A2, strength: 6, cost: 4}
        text: Targets have no Cover. Afterward, Push each one Short unless it is Size 4 or more.
      - name: Tailwind
        type: active
        cost: 2
        text: Choose an ally within range 3. It may Advance Short.
      - name: Prevailing Winds
        type: leadership
        text: '**Skywatch.** In each Power Phase, name a table edge. Up to two characters in your squad may Advance Short straight toward it.'
      - name: Severe Weather Warning
        type: innate
        side: injured
        text: When Stormcaller starts her activation, she may put a storm Hazard within range 3.

  - id: captain-zenith
    name: Captain Zenith
    alterEgo: Elias Varga
    threat: 5
    otherAffiliationIds: [far-orbit]
    exportCode: '90020101'
    emblem: crested-helmet
    text: The statue in Founders’ Square is life size. He finds this embarrassing.
    healthy: {stamina: 7, speed: medium, size: 2, physicalDefense: 4, energyDefense: 4, mysticDefense: 3, keywords: [Flight, Stun]}
    injured: {stamina: 7, mysticDefense: 2}
    abilities:
      - name: Meridian Spear
        attack: {damageType: physical, range: 2, strength: 6, cost: 0}
        text: |-
          Gain 2 {power} if the target has not activated this round, or 1 {power} if it has.
          {wild} Sunder 1.
      - name: Twelve O’Clock High
        attack: {damageType: energy, range: B4, strength: 7, cost: 5}
        text: Remove every smoke and storm Hazard that the Beam crosses. Each damaged target becomes Marked.
      - name: Not on My Watch
        type: reactive
        cost: 2
        text: When an ally within range 3 is Thrown, Captain Zenith catches it. Cancel the Throw and Teleport the ally to within range 1 of him.
      - name: Hold Formation
        type: leadership
        text: '**Skywatch.** A character in your squad that ends its activation within range 2 of two allies gains a Ward.'

  - id: kestrel
    name: Kestrel
    alterEgo: Noor Haddad
    threat: 3
    otherAffiliationIds: [wildkin, street-saints]
    exportCode: '90030101'
    emblem: eagle-head
    text: By the time you notice the shadow, she has been there for an hour.
    healthy: {stamina: 5, speed: long, size: 2, physicalDefense: 3, energyDefense: 3, mysticDefense: 2, keywords: [Flight]}
    injured: {stamina: 5, speed: medium, keywords: [Climb]}
    abilities:
      - name: Rooftop Swoop
        attack: {damageType: physical, range: 1, strength: 4, cost: 0}
        text: Gain 1 {power}. Kestrel may then Advance Short.
      - name: Stoop
        side: healthy
        attack: {damageType: physical, range: 4, strength: 6, cost: 3}
        text: |-
          Add 2 dice if Kestrel is standing on Terrain of Size 3 or more. Afterward, Teleport her so that she touches the target.
          {wild} The target gains Bleed.
      - name: Eyes on the Street
        type: active
        cost: 1
        text: An enemy within range 5 and in Line of Sight becomes Marked.
      - name: Clipped and Furious
        type: innate
        side: injured
        text: Rooftop Swoop rolls 2 more dice.

  - id: rook
    name: R.O.O.K.
    alterEgo: Remote Overwatch Operations Kit
    threat: 4
    otherAffiliationIds: [night-circuit]
    exportCode: '90060101'
    emblem: robot-helmet
    text: Built to direct air traffic. Promoted itself.
    healthy: {stamina: 6, speed: short, size: 3, physicalDefense: 4, energyDefense: 3, mysticDefense: 3, keywords: [Machine, Armored]}
    injured: {stamina: 5, keywords: [Machine]}
    abilities:
      - name: Compliance Cannon
        attack: {damageType: energy, range: 4, strength: 4, cost: 0}
        text: |-
          Gain 1 {power}. Add 2 dice against a target with Flight.
          {wild} The target gains Stun.
      - name: Open File
        attack: {damageType: physical, range: B3, strength: 6, cost: 3}
        text: Afterward, Teleport R.O.O.K. to the far end of the Beam if its base fits there.
      - name: Castling
        type: reactive
        cost: 3
        text: When an ally within range 3 is chosen as the only target of an attack, it and R.O.O.K. Swap. R.O.O.K. is now the target.
      - name: Restricted Airspace
        type: innate
        text: An enemy that starts an Advance within range 2 of R.O.O.K. cannot use Flight for it.

  - id: auntie-ballast
    name: Auntie Ballast
    alterEgo: Philippa Crake
    threat: 3
    exportCode: '90110101'
    emblem: zeppelin
    text: Retired from the airship service. Kept the airship.
    healthy: {stamina: 6, speed: short, size: 4, physicalDefense: 2, energyDefense: 3, mysticDefense: 4, keywords: [Flight]}
    injured: {stamina: 4, speed: medium, size: 3}
    abilities:
      - name: Sandbag
        attack: {damageType: physical, range: 2, strength: 5, cost: 0}
        text: |-
          Gain 1 {power}. The target has no Cover.
          {wild} {wild} The target Drops any Prize.
      - name: Rope Ladder
        type: reactive
        cost: 2
        text: When Auntie Ballast starts an Advance, choose an ally within range 1, up to Size 2. After she moves, Teleport it to within range 1 of her.
      - name: Flask of Tea
        type: active
        cost: 1
        text: An ally within range 2 Heals 1 and loses Chill and Dread.

  - id: contrail
    name: Contrail
    alterEgo: Teo Lindqvist
    threat: 2
    otherAffiliationIds: [far-orbit]
    exportCode: '90120101'
    emblem: jetpack
    text: Top of his class in takeoffs. Landings are next term.
    healthy: {stamina: 4, speed: long, size: 2, physicalDefense: 2, energyDefense: 3, mysticDefense: 2, keywords: [Flight]}
    injured: {stamina: 3}
    abilities:
      - name: Signal Pistol
        attack: {damageType: energy, range: 3, strength: 4, cost: 0}
        text: '{wild} The target becomes Marked, and Contrail gains 1 {power}.'
      - name: Skywriting
        type: reactive
        cost: 1
        text: After Contrail Advances, put a smoke Hazard anywhere on the path he took.
      - name: The Red Button
        type: active
        cost: 1
        text: Roll a die. On {failure}, your opponent Throws Contrail Short. On any other face, he Advances Medium.

tactics:
  - id: tactic-air-cover
    name: Air Cover
    timing: reactive
    exportCode: '90020201'
    emblem: winged-shield
    text: |-
      When a character in your squad is targeted by an attack, an ally with Flight within range 4 of it may pay 2 {power}.
      The target has Cover until the round ends, even against attacks that deny it.
  - id: tactic-scramble-all-wings
    name: Scramble All Wings
    timing: active
    exportCode: '90030201'
    emblem: jet-fighter
    text: Play during round 1 or 2. Each Skywatch character still in your Deployment Zone may pay 1 {power} to Advance Medium.
  - id: tactic-storm-front
    name: Storm Front
    timing: active
    exportCode: '90040201'
    emblem: lightning-storm
    text: |-
      **Stormcaller** pays 4 {power}. Put up to three storm Hazards within range 4 of her, each within range 2 of another.
      Skywatch characters ignore them.
  - id: tactic-cleared-to-land
    name: Cleared to Land
    timing: reactive
    exportCode: '90060201'
    emblem: control-tower
    text: |-
      After a Skywatch character ends an Advance within range 1 of a Site, it may pay 3 {power}, or 1 {power} if **R.O.O.K.** is in your squad.
      Each enemy of Size 2 or less that Contests that Site is Pushed Short.
  - id: tactic-the-speech
    name: The Speech
    timing: active
    exportCode: '90070201'
    emblem: public-speaker
    text: |-
      **Captain Zenith** spends an action. Each ally in his Line of Sight loses Dread and gains 1 {power}.
      Injured allies needed to hear it, and gain 2 {power} instead.
