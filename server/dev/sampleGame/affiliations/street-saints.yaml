id: street-saints
name: Street Saints
color: '#8f6d0a'
leaderIds: [porchlight-odessa-pike]

characters:
  - id: elan
    name: Élan
    alterEgo: Céleste Moreau
    threat: 2
    exportCode: '90040101'
    emblem: domino-mask
    text: Disqualified from three championships, each time for the chandelier.
    healthy: {stamina: 4, speed: long, size: 2, physicalDefense: 3, energyDefense: 2, mysticDefense: 2, keywords: [Stealth, Climb, Bleed]}
    injured: {stamina: 4}
    abilities:
      - name: Flèche
        attack: {damageType: physical, range: 2, strength: 4, cost: 0}
        text: |-
          Gain 1 {power}.
          {wild} Teleport Élan to within range 1 of the target.
      - name: Sign Her Work
        attack: {damageType: physical, range: 1, strength: 6, cost: 3}
        text: A damaged target gains Bleed and becomes Marked.
      - name: Riposte
        type: reactive
        cost: 2
        text: When an attack on Élan ends, pay 2 {power} to deal 1 {damage} to the attacker if it is within range 2.

  - id: porchlight-odessa-pike
    name: Porchlight
    alterEgo: Odessa Pike
    threat: 4
    exportCode: '90440101'
    emblem: old-lantern
    text: Fifty years on the same round, and nobody on it has ever walked home in the dark.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 3, energyDefense: 3, mysticDefense: 4, keywords: ['Immunity [Dread]']}
    injured: {stamina: 6, speed: short}
    abilities:
      - name: Wick Pole
        attack: {damageType: physical, range: 2, strength: 5, cost: 0}
        text: |-
          Gain 1 {power}, or 2 {power} if she Contests a Site.
          {wild} Push the target Short.
      - name: I Can See You, Young Man
        attack: {damageType: mystic, range: A4, strength: 4, cost: 4}
        text: Stealth does not protect against this attack. Every target becomes Marked.
      - name: Walk You Home
        type: active
        cost: 2
        text: Porchlight and an ally within range 1 each Advance Short. They must end within range 1 of each other.
      - name: Our Street
        type: leadership
        text: '**Street Saints.** After deployment, choose a Site. Characters in your squad within range 2 of it roll 1 more defense die and are Anchored.'

  - id: el-penon
    name: El Peñón
    alterEgo: Baltasar Ibáñez
    threat: 4
    exportCode: '90450101'
    emblem: luchador
    text: Undefeated on Saturdays. Teaches second grade the rest of the week, in the mask.
    healthy: {stamina: 7, speed: medium, size: 3, physicalDefense: 4, energyDefense: 3, mysticDefense: 2, keywords: [Stun]}
    injured: {stamina: 6}
    abilities:
      - name: Open-Hand Chop
        attack: {damageType: physical, range: 1, strength: 5, cost: 0}
        text: Count his audience, which is everyone else within range 2. Gain that much {power}, up to 3.
      - name: La Avalancha
        attack: {damageType: physical, range: 1, strength: 7, cost: 4}
        text: Throw the target Short if it is Size 4 or less. Anchored is no excuse.
      - name: Tag Me In
        type: reactive
        cost: 2
        text: After an attack damages an ally within range 2, it and El Peñón Swap.
      - name: Kick Out at Two
        type: innate
        side: injured
        text: The first time he would be Defeated, he takes a {physical} Test. If he succeeds, he stays in play with 1 Stamina left.

  - id: nine-lives-odea
    name: Nine-Lives O’Dea
    alterEgo: Siobhán O’Dea
    threat: 3
    otherAffiliationIds: [night-circuit]
    exportCode: '90460101'
    emblem: cat
    text: She has lost count, but feels sure it is no more than seven.
    healthy: {stamina: 4, speed: long, size: 2, physicalDefense: 3, energyDefense: 3, mysticDefense: 3, keywords: [Climb, Jinx]}
    injured: {stamina: 4}
    abilities:
      - name: Lucky Horseshoe
        attack: {damageType: physical, range: 3, strength: 4, cost: 0}
        text: Gain 1 {power}. Each {failure} counts as {hit}.
      - name: Cross Your Path
        type: reactive
        cost: 1
        text: After O’Dea Advances, one enemy that she came within range 1 of gains Jinx.
      - name: That Was Eight
        type: reactive
        cost: X
        text: When she would suffer {damage}, roll X dice. Every attack Success among them prevents 1 {damage}.
      - name: Feet First
        type: innate
        text: O’Dea suffers no {damage} from a Collision.

  - id: doc-sawbuck
    name: Doc Sawbuck
    alterEgo: Wendell Achebe
    threat: 3
    otherAffiliationIds: [skywatch]
    exportCode: '90470101'
    emblem: stethoscope
    text: Ten dollars a visit, no questions, and he has never once collected.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 3, energyDefense: 3, mysticDefense: 3, keywords: []}
    injured: {stamina: 5}
    abilities:
      - name: Jumper Cables
        attack: {damageType: energy, range: 1, strength: 5, cost: 0}
        text: Gain 2 {power}. A damaged target gains Shock.
      - name: This Will Sting
        type: active
        cost: X
        text: An ally within range 1 Heals X and loses one Condition. X is at most 3.
      - name: House Call
        type: reactive
        cost: 1
        text: After an attack damages an ally within range 4, Doc Sawbuck Advances Short toward it.

  - id: fixie
    name: Fixie
    alterEgo: Minh-Anh Tran
    threat: 2
    otherAffiliationIds: [night-circuit]
    exportCode: '90480101'
    emblem: cycling
    text: No powers, no brakes.
    healthy: {stamina: 4, speed: long, size: 2, physicalDefense: 3, energyDefense: 2, mysticDefense: 2, keywords: ['Immunity [Chill]']}
    injured: {stamina: 3, speed: medium}
    abilities:
      - name: U-Lock
        attack: {damageType: physical, range: 1, strength: 4, cost: 0}
        text: |-
          Gain 1 {power}.
          {wild} {hit} The target gains Snare.
      - name: Sign Here
        type: active
        cost: 1
        text: Hand a Prize to an ally within range 2 that can Carry it, or take one from it.
      - name: Green Wave
        type: innate
        text: If Fixie spends both actions on Advances, she gains 1 {power} and has Cover until the round ends.

tactics:
  - id: tactic-en-garde
    name: En Garde!
    timing: reactive
    exportCode: '90370201'
    emblem: fencer
    text: After an enemy ends an Advance within range 2 of **Élan**, she may pay 1 {power} to make a Flèche against it as a Free Attack. Riposte costs her nothing for the rest of the round.
  - id: tactic-block-party
    name: Block Party
    timing: active
    exportCode: '90380201'
    emblem: boombox
    text: Choose a Site that you Control. Each Street Saints character within range 2 of it may pay 1 {power}. Each one that does Heals as much as the total paid, up to 3.
  - id: tactic-the-family-business
    name: The Family Business
    timing: active
    otherAffiliationIds: [night-circuit]
    exportCode: '90390201'
    emblem: double-street-lights
    text: |-
      Both characters named **Porchlight** pay 2 {power}. Draw a line between them.
      Each enemy on the line suffers 2 {damage} and becomes Marked. Each ally on it gains a Ward.
  - id: tactic-i-know-a-shortcut
    name: I Know a Shortcut
    timing: active
    exportCode: '90400201'
    emblem: detour
    text: A Street Saints character pays 2 {power} and has Phasing this turn. If it is **Fixie**, she also Advances Short.
  - id: tactic-from-the-top-rope
    name: From the Top Rope
    timing: active
    exportCode: '90410201'
    emblem: boxing-ring
    text: While **El Peñón** stands on Terrain of Size 2 or more, he may make the attack below as a Free Attack.
    abilities:
      - name: Plancha del Pueblo
        attack: {damageType: physical, range: 3, strength: 6, cost: 3}
        text: Add as many dice as the Size of that Terrain. Teleport El Peñón to within range 1 of the target. If he dealt no {damage}, he suffers 2.
