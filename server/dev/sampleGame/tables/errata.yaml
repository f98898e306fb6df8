- id: errata-elan-2026-11-12
  cardId: stat-elan
  date: 2026-11-12
  summary: Riposte costs more
  text: When an attack on Élan ends, pay 2 {power} to deal 1 {damage} to the attacker if it is within range 2.
  previousText: When an attack on Élan ends, pay 1 {power} to deal 1 {damage} to the attacker.

- id: errata-all-in-right-now-2026-11-12
  cardId: tactic-all-in-right-now
  date: 2026-11-12
  summary: Extra dice are capped
  text: The active character pays all its {power}, at least 3. Its next attack this turn adds 1 die for each {power} paid, up to 6 dice, and gains it no {power}.
  previousText: The active character pays all its {power}, at least 3. Its next attack this turn adds 1 die for each {power} paid.

- id: errata-cinder-king-2026-11-12
  cardId: stat-cinder-king
  date: 2026-11-12
  summary: Hearth Tax counts enemies only
  text: When Cinder King starts his activation, he collects 1 {power} for every enemy with Burn, up to 3.
  previousText: When Cinder King starts his activation, he collects 1 {power} for every character with Burn.

- id: errata-meteorite-in-the-reservoir-2026-11-12
  cardId: crisis-meteorite-in-the-reservoir
  date: 2026-11-12
  summary: The Meteorite scores less
  text: If your squad Carries the Meteorite in the Cleanup Phase, score 3 Victory Points.
  previousText: If your squad Carries the Meteorite in the Cleanup Phase, score 4 Victory Points.

- id: errata-ringback-2026-09-01
  cardId: stat-ringback
  date: 2026-09-01
  summary: Please Hold is limited to once a round
  text: When your opponent chooses a character within range 4 to activate, they must choose another if they can. Use this once a round.
  previousText: When your opponent chooses a character within range 5 to activate, they must choose another if they can.

- id: errata-taxi-2026-09-01
  cardId: tactic-taxi
  date: 2026-09-01
  summary: No more getaway cabs
  text: A character with no Prize, up to Size 3, pays 2 to 4 {power}. Teleport it within a range equal to the fare. It cannot end on Terrain or attack this turn.
  previousText: A character, up to Size 3, pays 2 to 4 {power}. Teleport it within a range equal to the fare. It cannot end on Terrain.

- id: errata-the-apiarist-2026-09-01
  cardId: stat-the-apiarist
  date: 2026-09-01
  summary: Ten Thousand Opinions stings harder
  text: This attack deals at most 2 {damage}. Gain 1 {power} for each {damage} dealt.
  previousText: This attack deals at most 1 {damage}. Gain 1 {power} for each {damage} dealt.

- id: errata-stormcaller-2026-06-18
  cardId: stat-stormcaller
  date: 2026-06-18
  summary: Prevailing Winds moves two characters
  text: '**Skywatch.** In each Power Phase, name a table edge. Up to two characters in your squad may Advance Short straight toward it.'
  previousText: '**Skywatch.** In each Power Phase, name a table edge. All characters in your squad may Advance Short straight toward it.'

- id: errata-air-cover-2026-06-18
  cardId: tactic-air-cover
  date: 2026-06-18
  summary: Cover lasts for the round
  text: |-
    When a character in your squad is targeted by an attack, an ally with Flight within range 4 of it may pay 2 {power}.
    The target has Cover until the round ends, even against attacks that deny it.
  previousText: |-
    When a character in your squad is targeted by an attack, an ally with Flight within range 4 of it may pay 2 {power}.
    The target has Cover against this attack.

- id: errata-last-train-2026-06-18
  cardId: stat-last-train
  date: 2026-06-18
  summary: All Aboard leaves carriers on the platform
  text: When Last Train starts an Advance, choose X allies within range 1 that Carry no Prize. After it moves, Teleport them to within range 1 of it.
  previousText: When Last Train starts an Advance, choose X allies within range 1. After it moves, Teleport them to within range 1 of it.

- id: errata-vault-breach-downtown-2026-06-18
  cardId: crisis-vault-breach-downtown
  date: 2026-06-18
  summary: Bullion grounds small fliers
  text: Gold is heavy. A character of Size 2 or less that Carries Bullion cannot use Flight or Advance farther than Medium.
  previousText: Gold is heavy. A character of Size 2 or less that Carries Bullion cannot Advance farther than Medium.

- id: errata-elan-2026-03-03
  cardId: stat-elan
  date: 2026-03-03
  summary: Stamina raised
  text: Her Injured side has 4 Stamina, up from 3.

- id: errata-big-foundry-2026-03-03
  cardId: stat-big-foundry
  date: 2026-03-03
  summary: Feed the Furnace cannot eat buildings
  text: Demolish a piece of Terrain within range 1, up to Size 3. Big Foundry Heals as much as its Size.
  previousText: Demolish a piece of Terrain within range 1, up to Size 4. Big Foundry Heals as much as its Size.

- id: errata-sister-tallow-2026-03-03
  cardId: stat-sister-tallow
  date: 2026-03-03
  summary: Both Ends has a limit
  text: Sister Tallow suffers up to 3 {damage}. An ally within range 3 Heals that much or gains that much {power}.
  previousText: Sister Tallow suffers any amount of {damage}. An ally within range 3 Heals that much or gains that much {power}.

- id: errata-loop-the-footage-2026-03-03
  cardId: tactic-loop-the-footage
  date: 2026-03-03
  summary: The Prize stays behind
  text: |-
    When a Night Circuit character starts its activation, it may pay 3 {power}. Note where it stands.
    When the activation ends, it Drops any Prize and Teleports back to that spot.
  previousText: |-
    When a Night Circuit character starts its activation, it may pay 3 {power}. Note where it stands.
    When the activation ends, it Teleports back to that spot.

- id: errata-the-choir-of-io-2025-11-20
  cardId: stat-the-choir-of-io
  date: 2025-11-20
  summary: Sing It Back cannot copy personal powers
  text: After an ally within range 3 uses an active superpower of cost X that names no character, the Choir uses it too.
  previousText: After an ally within range 3 uses an active superpower of cost X, the Choir uses it too.

- id: errata-rook-2025-11-20
  cardId: stat-rook
  date: 2025-11-20
  summary: Castling answers single attacks only
  text: When an ally within range 3 is chosen as the only target of an attack, it and R.O.O.K. Swap. R.O.O.K. is now the target.
  previousText: When an ally within range 3 is chosen as a target of an attack, it and R.O.O.K. Swap. R.O.O.K. is now the target.

- id: errata-perihelia-2025-11-20
  cardId: stat-perihelia
  date: 2025-11-20
  summary: Misprinted threat
  text: The first printing shows 6 {threat} on her Injured side. She is 7 {threat} on both.
