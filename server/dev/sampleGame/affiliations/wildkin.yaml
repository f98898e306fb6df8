id: wildkin
name: Wildkin
color: '#1f7a45'
leaderIds: [mother-culvert]

characters:
  - id: old-fang
    name: Old Fang
    alterEgo: Tobias Wren
    threat: 4
    exportCode: '90070101'
    emblem: werewolf
    text: He stopped changing back in 1987. The knees are better this way.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 3, energyDefense: 3, mysticDefense: 3, keywords: ['Regenerate [1]', Bleed]}
    injured: {stamina: 6, speed: long, mysticDefense: 2, keywords: ['Regenerate [2]', Bleed]}
    abilities:
      - name: The Good Tooth
        attack: {damageType: physical, range: 1, strength: 6, cost: 0}
        text: |-
          Gain 1 {power}, or 2 {power} if the target already has Bleed.
          {wild} The target gains Bleed.
      - name: Worry the Bone
        attack: {damageType: physical, range: 1, strength: 8, cost: 4}
        text: Afterward, Old Fang may Advance Short and then Pull the target Short if it is Size 3 or less.
      - name: Downwind
        type: reactive
        cost: 1
        text: After an enemy with Bleed ends an Advance within range 4, Old Fang Advances Short toward it.
      - name: No New Tricks
        type: innate
        text: Enemies cannot Reroll or change his dice. Neither can allies.

  - id: thornhart
    name: Thornhart
    alterEgo: Rowan Achterberg
    threat: 3
    exportCode: '90100101'
    emblem: stag-head
    text: The parks department lists him as a seasonal closure.
    healthy: {stamina: 5, speed: long, size: 3, physicalDefense: 3, energyDefense: 2, mysticDefense: 4, keywords: ['Immunity [Snare]']}
    injured: {stamina: 5, speed: medium}
    abilities:
      - name: Twelve Points
        attack: {damageType: physical, range: 1, strength: 4, cost: 0}
        text: |-
          Gain 1 {power}. Add 2 dice if Thornhart has Advanced this turn.
          {wild} Push the target Short.
      - name: Hedgerow
        type: active
        cost: 3
        text: Put two bramble Hazards within range 3. Allies in them have Cover and do not gain Snare.
      - name: Out in All Weathers
        type: innate
        text: Thornhart can Advance across a storm or bramble token and keep going.

  - id: mother-culvert
    name: Mother Culvert
    alterEgo: Delphine Thibodeaux
    threat: 5
    exportCode: '90190101'
    emblem: croc-jaws
    text: Everything the city ever flushed away, she raised as her own.
    healthy: {stamina: 8, speed: short, size: 3, physicalDefense: 4, energyDefense: 3, mysticDefense: 3, keywords: [Amphibious, Armored]}
    injured: {stamina: 6}
    abilities:
      - name: Snap Shut
        attack: {damageType: physical, range: 2, strength: 6, cost: 0}
        text: Gain 1 {power}. A damaged target gains Snare.
      - name: Drag Under
        attack: {damageType: physical, range: 1, strength: 8, cost: 4}
        text: If the target is in a flood Hazard, it rolls 2 fewer defense dice and Drops any Prize.
      - name: Storm Drain
        type: active
        cost: 2
        text: Put a flood Hazard within range 4, or Teleport Mother Culvert to within range 1 of a flood Hazard within range 5.
      - name: Mind the Little Ones
        type: leadership
        text: '**Wildkin.** The first time each round that an attack damages a character in your squad, an ally of greater Size may Advance Medium toward the attacker.'

  - id: the-apiarist
    name: The Apiarist
    alterEgo: Melisande Oyelaran
    threat: 3
    otherAffiliationIds: [hollow-court]
    exportCode: '90200101'
    emblem: bee
    text: There may still be a woman inside the veil. The bees say so.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 4, energyDefense: 2, mysticDefense: 3, keywords: [Flight, 'Immunity [Bleed]']}
    injured: {stamina: 4, size: 1}
    abilities:
      - name: Ten Thousand Opinions
        attack: {damageType: physical, range: 3, strength: 7, cost: 0}
        text: This attack deals at most 2 {damage}. Gain 1 {power} for each {damage} dealt.
      - name: Royal Jelly
        type: active
        cost: 2
        text: An ally within range 2 Heals 2, or Heals 3 if it is your Leader.
      - name: Waggle Dance
        type: reactive
        cost: 1
        text: After The Apiarist Interacts, an ally anywhere on the table may Advance Short toward her.
      - name: Drowsy
        type: innate
        text: The Apiarist cannot attack while she is in a smoke Hazard.

  - id: bin-bandit
    name: Bin Bandit
    alterEgo: Specimen 41
    threat: 2
    otherAffiliationIds: [street-saints]
    exportCode: '90210101'
    emblem: fox-head
    text: The laboratory tripled his intelligence. He uses it on lids.
    healthy: {stamina: 3, speed: long, size: 1, physicalDefense: 3, energyDefense: 3, mysticDefense: 2, keywords: [Climb, Stealth, 'Immunity [Blight]']}
    injured: {stamina: 3}
    abilities:
      - name: Ankle Nip
        attack: {damageType: physical, range: 1, strength: 4, cost: 0}
        text: '{wild} Drain 1 from the target.'
      - name: Mine Now
        type: active
        cost: 3
        text: An enemy within range 1 takes a {physical} Test. If it fails, Bin Bandit takes a Prize that it Carries.
      - name: Rummage
        type: innate
        text: When he ends his activation touching Terrain of Size 1 or 2, roll a die. On {hit} he gains 2 {power}, on {block} a Ward, and on {wild} both.

  - id: linden
    name: Linden
    alterEgo: Linden Marsh
    threat: 4
    exportCode: '90220101'
    emblem: linden-leaf
    text: A quiet botany student, for as long as you leave the trees alone.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 2, energyDefense: 3, mysticDefense: 4, keywords: [Stealth, Climb]}
    injured: {stamina: 6}
    abilities:
      - name: Seed Spit
        attack: {damageType: physical, range: 4, strength: 4, cost: 0}
        text: |-
          Gain 2 {power}.
          {wild} Put a bramble Hazard within range 1 of the target.
      - name: Photosynthesis
        type: innate
        text: After Linden defends against an {energy} attack, she gains 1 {power}.
      - name: A Century in a Second
        type: active
        cost: 4
        text: Transform into **Linden, Full Grown**. Then each enemy within range 1 is Pushed Short.
    otherCards:
      - id: linden-full-grown
        name: Linden, Full Grown
        emblem: willow-tree
        text: You did not leave the trees alone.
        healthy: {stamina: 6, speed: short, size: 4, physicalDefense: 5, energyDefense: 3, mysticDefense: 4, keywords: [Anchored, 'Regenerate [1]']}
        injured: {stamina: 6, physicalDefense: 4}
        abilities:
          - name: Bough Down
            attack: {damageType: physical, range: 3, strength: 7, cost: 0}
            text: '{wild} Throw the target Medium if it is Size 2 or less.'
          - name: Lift the Pavement
            attack: {damageType: physical, range: A2, strength: 5, cost: 2}
            text: Each target without Flight gains Snare.
          - name: Leaf Fall
            type: innate
            text: At the end of each Cleanup Phase, pay 2 {power} or Transform into **Linden**.

tactics:
  - id: tactic-call-the-hunt
    name: Call the Hunt
    timing: active
    exportCode: '90130201'
    emblem: wolf-head
    text: |-
      A Wildkin character pays 3 {power} and names an enemy in its Line of Sight. That enemy becomes Marked.
      Every Wildkin character in your squad may Advance Short toward it.
  - id: tactic-through-the-cracks
    name: Through the Cracks
    timing: active
    exportCode: '90140201'
    emblem: ground-sprout
    text: A Wildkin character pays 2 {power}. Demolish a piece of Terrain within range 3, up to Size 3, and put a Lasting bramble Hazard where it stood.
  - id: tactic-play-possum
    name: Play Possum
    timing: reactive
    exportCode: '90150201'
    emblem: rat
    text: |-
      After an attack damages a Wildkin character, it may pay 2 {power} and Drop any Prize.
      Until its next activation or the end of the round, it cannot be targeted and does not Contest.
  - id: tactic-one-more-moon
    name: One More Moon
    timing: active
    exportCode: '90160201'
    emblem: wolf-howl
    text: If **Old Fang** is Injured, he may pay 3 {power}. Each enemy within range 3 of him takes a {mystic} Test and gains Dread if it fails. He Heals 1 for each that does.
  - id: tactic-spring-thaw
    name: Spring Thaw
    timing: either
    exportCode: '90170201'
    emblem: melting-ice-cube
    text: |-
      Play on your turn, or when a character in your squad gains a Condition.
      **Thornhart** or **Linden** pays 2 {power}. Each character in your squad within range 3 of the payer loses one Condition.
