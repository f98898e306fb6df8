id: night-circuit
name: Night Circuit
color: '#6d3fd1'
leaderIds: [ringback]

characters:
  - id: ash-walker
    name: Ash-Walker
    alterEgo: Sunniva Rao
    threat: 3
    exportCode: '90080101'
    emblem: hooded-assassin
    text: She left the Ember Pact by the chimney.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 3, energyDefense: 3, mysticDefense: 3, keywords: [Stealth, 'Immunity [Burn]']}
    injured: {stamina: 4, keywords: [Stealth, Phasing, 'Immunity [Burn]']}
    abilities:
      - name: Soot Knife
        attack: {damageType: physical, range: 2, strength: 5, cost: 0}
        text: Gain 1 {power}. If Ash-Walker is in a Hazard, Sunder 1.
      - name: Smother
        attack: {damageType: mystic, range: 2, strength: 6, cost: 3}
        text: A damaged target gains Stun. Put a smoke Hazard within range 1 of it.
      - name: Up the Flue
        type: active
        cost: 2
        text: Teleport Ash-Walker to within range 1 of a fire or smoke Hazard within range 5. If it was fire, replace it with smoke.

  - id: ringback
    name: Ringback
    alterEgo: Number Withheld
    threat: 4
    exportCode: '90230101'
    emblem: cowled
    text: The city removed its last pay phone years ago. It still rings.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 2, energyDefense: 4, mysticDefense: 4, keywords: [Stealth, Stun]}
    injured: {stamina: 5}
    abilities:
      - name: Feedback Whine
        attack: {damageType: energy, range: 4, strength: 5, cost: 0}
        text: |-
          Ringback or an ally within range 4 gains 1 {power}.
          {wild} The target gains Stun.
      - name: Party Line
        type: active
        cost: 1
        text: Measure range and Line of Sight for Ringback’s next attack this turn from an ally within range 5.
      - name: Please Hold
        type: reactive
        cost: 4
        text: When your opponent chooses a character within range 4 to activate, they must choose another if they can. Use this once a round.
      - name: Unlisted
        type: leadership
        text: '**Night Circuit.** Each character in your squad has Stealth until it first attacks or Interacts in a round. If it already has Stealth, its first attack each round adds 1 die.'

  - id: zero-day
    name: Zero-Day
    alterEgo: Priya Castellanos
    threat: 3
    otherAffiliationIds: [iron-syndicate]
    exportCode: '90240101'
    emblem: ninja-head
    text: She reported the flaw responsibly. Twice.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 2, energyDefense: 4, mysticDefense: 3, keywords: [Climb, Shock]}
    injured: {stamina: 4}
    abilities:
      - name: Packet Storm
        attack: {damageType: energy, range: 3, strength: 4, cost: 0}
        text: Gain 1 {power}. The target defends with its lowest defense.
      - name: Root Access
        type: active
        cost: 4
        text: |-
          **Action.** An enemy within range 3 takes an {energy} Test, which a Machine always fails.
          If it fails, it makes a Free Attack of cost 0 against one of its allies. You choose the attack and the target.
      - name: Unpatched
        type: innate
        text: The first attack that Zero-Day makes in the game adds 3 dice.

  - id: dr-curfew
    name: Dr. Curfew
    alterEgo: Anselm Roake
    threat: 4
    otherAffiliationIds: [hollow-court]
    exportCode: '90250101'
    emblem: bird-mask
    text: The quarantine of 1911 was never formally lifted.
    healthy: {stamina: 6, speed: medium, size: 2, physicalDefense: 3, energyDefense: 3, mysticDefense: 4, keywords: ['Immunity [Blight]', 'Immunity [Dread]']}
    injured: {stamina: 5}
    abilities:
      - name: Bitter Tincture
        attack: {damageType: mystic, range: 3, strength: 5, cost: 0}
        text: |-
          Gain 1 {power}.
          {wild} The target gains Blight or Chill.
      - name: Grim Prognosis
        attack: {damageType: mystic, range: 3, strength: 5, cost: 3}
        text: Add 2 dice for each Condition on the target, up to 6 dice.
      - name: Contact Tracing
        type: active
        cost: 2
        text: Choose a Condition on an enemy within range 4. Each of its allies within range 1 of it gains that Condition.
      - name: Stay Indoors
        type: innate
        text: From round 4 on, enemies within range 2 of Dr. Curfew pay 1 more {power} to Interact.

  - id: porchlight-jun-pike
    name: Porchlight
    alterEgo: Jun Pike
    threat: 3
    otherAffiliationIds: [street-saints]
    exportCode: '90260101'
    emblem: light-bulb
    text: He took his grandmother’s name without asking, and rewired it.
    healthy: {stamina: 5, speed: medium, size: 2, physicalDefense: 2, energyDefense: 4, mysticDefense: 3, keywords: [Climb]}
    injured: {stamina: 5, energyDefense: 3}
    abilities:
      - name: Neon Scrawl
        attack: {damageType: energy, range: B3, strength: 4, cost: 0}
        text: |-
          Gain 1 {power}. Allies that the Beam crosses gain 1 {power} too.
          {wild} The target becomes Marked.
      - name: Afterglow
        type: reactive
        cost: 2
        text: After Porchlight rolls defense dice, each {failure} counts as {block}. If he suffers no {damage}, Teleport him within range 2.
      - name: Kill the Lights
        type: active
        cost: 3
        text: Until the round ends, Porchlight and allies within range 2 of him have Stealth.

  - id: last-train
    name: Last Train
    alterEgo: The 12:52 to Harrow Quay
    threat: 5
    otherAffiliationIds: [hollow-court, iron-syndicate]
    exportCode: '90270101'
    emblem: subway
    text: Running sixty years late, and making up time.
    healthy: {stamina: 7, speed: long, size: 4, physicalDefense: 4, energyDefense: 3, mysticDefense: 3, keywords: [Machine, Phasing, Anchored]}
    injured: {stamina: 6, physicalDefense: 3, mysticDefense: 4}
    abilities:
      - name: Cold Headlamp
        attack: {damageType: mystic, range: B3, strength: 5, cost: 0}
        text: |-
          Gain 1 {power}.
          {wild} The target gains Dread.
      - name: Not Stopping Here
        type: reactive
        cost: 3
        text: After Last Train Advances, each enemy that it moved through takes a {physical} Test and suffers 3 {damage} if it fails.
      - name: All Aboard
        type: reactive
        cost: X
        text: When Last Train starts an Advance, choose X allies within range 1 that Carry no Prize. After it moves, Teleport them to within range 1 of it.
      - name: On Rails
        type: innate
        text: Last Train can Advance only in a straight line.

tactics:
  - id: tactic-rolling-blackout
    name: Rolling Blackout
    timing: reactive
    exportCode: '90180201'
    emblem: unplugged
    text: At the end of a Power Phase, two Night Circuit characters may pay 2 {power} each. This round, nobody has Line of Sight beyond range 3.
  - id: tactic-wrong-number
    name: Wrong Number
    timing: reactive
    exportCode: '90190201'
    emblem: rotary-phone
    text: |-
      When your opponent plays a Tactic Card, **Ringback** may pay 4 {power}.
      The card has no effect and its cost is refunded. It cannot be played again until the next round.
  - id: tactic-left-luggage
    name: Left Luggage
    timing: active
    exportCode: '90200201'
    emblem: briefcase
    text: A Night Circuit character pays 2 {power} and hands a Prize to an ally within range 3 that can Carry it. If no enemy has Line of Sight to either of them, this costs nothing.
  - id: tactic-loop-the-footage
    name: Loop the Footage
    timing: reactive
    exportCode: '90210201'
    emblem: cctv-camera
    text: |-
      When a Night Circuit character starts its activation, it may pay 3 {power}. Note where it stands.
      When the activation ends, it Drops any Prize and Teleports back to that spot.
  - id: tactic-mind-the-gap
    name: Mind the Gap
    timing: reactive
    exportCode: '90220201'
    emblem: railway
    text: After an enemy is Pushed, Pulled or Thrown to within range 2 of **Last Train**, Last Train may pay 1 {power}. That enemy suffers 2 {damage} and gains Snare.
