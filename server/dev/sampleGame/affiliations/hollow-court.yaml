id: hollow-court
name: Hollow Court
color: '#b02a76'
leaderIds: [the-pale-regent]

characters:
  - id: madame-basilisk
    name: Madame Basilisk
    alterEgo: Ottoline Sarkis
    threat: 4
    otherAffiliationIds: [ember-pact]
    exportCode: '90380101'
    emblem: medusa-head
    text: Her sculpture garden is admired by critics, and largely made of them.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 3, energyDefense: 3, mysticDefense: 4, keywords: [Stun, 'Immunity [Blight]']}
    injured: {stamina: 5}
    abilities:
      - name: Hairpin Vipers
        attack: {damageType: physical, range: 2, strength: 5, cost: 0}
        text: |-
          Gain 1 {power} for each {damage} dealt.
          {wild} The target gains Blight.
      - name: Hold That Pose
        attack: {damageType: mystic, range: B4, strength: 6, cost: 4}
        text: Each damaged target gains Chill. If it already had Chill, it gains Snare and Stun as well.
      - name: Lower the Lorgnette
        type: reactive
        cost: 2
        text: 'When an enemy within range 3 targets her, it chooses: look away and roll 2 fewer dice, or gain Chill and Stun.'
      - name: Permanent Collection
        type: innate
        text: When her attack Defeats an enemy, leave its miniature on the table as Terrain of the same Size.

  - id: the-pale-regent
    name: The Pale Regent
    alterEgo: Lucan d’Avray
    threat: 5
    exportCode: '90390101'
    emblem: vampire-dracula
    text: He is only minding the throne until the heir comes of age. The heir died in 1740.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 4, energyDefense: 2, mysticDefense: 5, keywords: [Flight, Dread]}
    injured: {stamina: 7, keywords: [Phasing, Dread]}
    abilities:
      - name: A Small Tithe
        attack: {damageType: physical, range: 1, strength: 6, cost: 0}
        text: For each {damage} dealt, up to 3, the Regent Heals 1 or gains 1 {power}.
      - name: Royal Summons
        attack: {damageType: mystic, range: 4, strength: 6, cost: 3}
        text: |-
          Pull the target Medium.
          {wild} The target gains Dread.
      - name: By Invitation Only
        type: innate
        text: The Regent cannot end a move in the enemy Deployment Zone unless an ally is already there.
      - name: Order of Precedence
        type: leadership
        text: '**Hollow Court.** Your Injured characters count as Healthy when they Contest. When one of your characters turns to its Injured side, it gains 1 {power}.'

  - id: granny-nettle
    name: Granny Nettle
    alterEgo: Hester Crabbe
    threat: 3
    otherAffiliationIds: [wildkin]
    exportCode: '90400101'
    emblem: witch-face
    text: She has kept every ball that ever came over the fence, and two of the children.
    healthy: {stamina: 5, speed: short, size: 2, physicalDefense: 2, energyDefense: 3, mysticDefense: 5, keywords: [Jinx, 'Immunity [Jinx]']}
    injured: {stamina: 5}
    abilities:
      - name: A Piece of Her Mind
        attack: {damageType: mystic, range: 4, strength: 4, cost: 0}
        text: Gain 1 {power}. A damaged target gains Jinx.
      - name: Toad for a Day
        type: active
        cost: 4
        text: An enemy within range 3 takes a {mystic} Test. If it fails, it is Size 1 and has no Keywords until the round ends.
      - name: Told You So
        type: innate
        text: Once a turn, when an enemy within range 4 rolls any {failure}, Granny Nettle gains 1 {power}.

  - id: exhibit-twelve
    name: Exhibit Twelve
    alterEgo: Neferkha the Younger
    threat: 4
    exportCode: '90410101'
    emblem: mummy-head
    text: On loan to the Halcyon Museum. He does not recall agreeing to it.
    healthy: {stamina: 7, speed: short, size: 2, physicalDefense: 4, energyDefense: 2, mysticDefense: 4, keywords: ['Immunity [Bleed]', 'Immunity [Blight]']}
    injured: {stamina: 7, speed: medium, physicalDefense: 3}
    abilities:
      - name: Loose End
        attack: {damageType: physical, range: 3, strength: 5, cost: 0}
        text: Gain 1 {power}. You may Pull a damaged target Short if it is Size 3 or less.
      - name: Indoor Sandstorm
        attack: {damageType: mystic, range: A2, strength: 5, cost: 3}
        text: Afterward, remove every Hazard in the area and put a smoke Hazard within range 1.
      - name: Do Not Touch
        type: innate
        text: An enemy that damages Exhibit Twelve from within range 1 gains Jinx.
      - name: Repatriation
        type: innate
        text: His attacks add 2 dice against a target that Carries a Prize.

  - id: nadir
    name: Nadir
    alterEgo: Elias Varga
    threat: 6
    otherAffiliationIds: [far-orbit]
    exportCode: '90420101'
    emblem: cracked-helm
    text: In the city under the city, there was one person the Captain failed to catch.
    healthy: {stamina: 8, speed: medium, size: 2, physicalDefense: 4, energyDefense: 4, mysticDefense: 4, keywords: [Flight, 'Immunity [Dread]']}
    injured: {stamina: 7, physicalDefense: 5, mysticDefense: 3}
    abilities:
      - name: Broken Meridian
        attack: {damageType: physical, range: 2, strength: 7, cost: 0}
        text: |-
          Gain 2 {power} if the target has activated this round, or 1 {power} if it has not.
          {wild} Sunder 1.
      - name: Rock Bottom
        attack: {damageType: mystic, range: 3, strength: 7, cost: 4}
        text: Add 1 die for each Victory Point by which you trail, up to 4 dice.
      - name: Let Them Fall
        type: active
        cost: 3
        text: Choose an enemy within range 2, up to Size 3, and Throw it Medium. It loses Flight until the round ends.
      - name: Past Saving
        type: innate
        text: Allies cannot Heal Nadir or give him a Ward.

  - id: little-miss-marrow
    name: Little Miss Marrow
    alterEgo: Adelaide Voss
    threat: 3
    exportCode: '90430101'
    emblem: spectre
    text: She has been nine for a very long time, and is extremely good at hide-and-seek.
    healthy: {stamina: 4, speed: medium, size: 1, physicalDefense: 4, energyDefense: 2, mysticDefense: 3, keywords: [Phasing, Stealth]}
    injured: {stamina: 4}
    abilities:
      - name: Counting Rhyme
        attack: {damageType: mystic, range: 3, strength: 2, cost: 0}
        text: Gain 1 {power}. Add as many dice as the number of the round.
      - name: Your Turn to Hide
        type: active
        cost: 2
        text: If **Mister Buttons** is within range 4, he and Little Miss Marrow Swap.
      - name: Needle and Thread
        type: active
        cost: 3
        text: '**Action.** If Mister Buttons is Defeated, return him within range 1 with no {damage}.'
      - name: Never Goes Anywhere Without Him
        type: innate
        text: Deploy Mister Buttons as her Companion.
    otherCards:
      - id: mister-buttons
        name: Mister Buttons
        emblem: voodoo-doll
        text: He was on the shelf a moment ago.
        healthy: {stamina: 3, speed: medium, size: 1, physicalDefense: 3, energyDefense: 1, mysticDefense: 3, keywords: [Companion, Climb]}
        abilities:
          - name: Big Hug
            attack: {damageType: physical, range: 1, strength: 4, cost: 0}
            text: '{wild} The target gains Dread.'
          - name: Did It Just Move?
            type: innate
            text: At the end of the Power Phase, Mister Buttons may Advance Long if no enemy has Line of Sight to him.

tactics:
  - id: tactic-back-door
    name: Back Door
    timing: active
    exportCode: '90320201'
    emblem: magic-portal
    text: A Hollow Court character that touches Terrain of Size 3 or more pays 3 {power} and Drops any Prize. Teleport it so that it touches any other such piece.
  - id: tactic-masked-ball
    name: Masked Ball
    timing: reactive
    exportCode: '90330201'
    emblem: carnival-mask
    text: At the end of a Power Phase, two Hollow Court characters within range 5 of each other may pay 1 {power} each. They Swap, and may trade any of their Conditions.
  - id: tactic-private-viewing
    name: Private Viewing
    timing: active
    exportCode: '90340201'
    emblem: stone-bust
    text: '**Madame Basilisk** pays 2 {power} and chooses an enemy within range 3. Until the round ends, neither can target anyone but the other.'
  - id: tactic-reading-of-the-will
    name: Reading of the Will
    timing: reactive
    exportCode: '90350201'
    emblem: coffin
    text: When a Hollow Court character is Defeated, choose an ally. It inherits all of that character’s {power}, and one of its attacks to keep.
  - id: tactic-the-thirteenth-chime
    name: The Thirteenth Chime
    timing: reactive
    exportCode: '90360201'
    emblem: clock-tower
    text: At the start of a Cleanup Phase, **The Pale Regent** may pay 5 {power}. Each Injured character in your squad may Advance Short before anything is scored.
