- id: crisis-ion-storm-hits-the-grid
  name: Ion Storm Hits the Grid
  kind: crisis_secure
  threat: 18
  exportCode: '90010301'
  emblem: radio-tower
  setup: Put four Relay Sites on the table, at B2, D2, B4 and D4.
  scoring: Each Relay that you Control in the Cleanup Phase is worth 1 Victory Point.
  text: After scoring, every character that Contests a Relay rolls a die. On {wild} or {failure}, it gains Shock. On {critical}, it gains 2 {power}.

- id: crisis-the-levee-gives-way
  name: The Levee Gives Way
  kind: crisis_secure
  threat: 17
  exportCode: '90020301'
  emblem: flood
  setup: Put three Pump Sites at A3, C3 and E3, and a Lasting flood Hazard at B3 and D3.
  scoring: In the Cleanup Phase, score 1 Victory Point for each Pump that you Control, and 1 more if you Control all three.
  text: A character may Interact with a Pump to move one flood Hazard up to Medium.

- id: crisis-standoff-on-tollgate-bridge
  name: Standoff on Tollgate Bridge
  kind: crisis_secure
  threat: 20
  exportCode: '90030301'
  emblem: suspension-bridge
  setup: Put three Span Sites down the middle of the table, at C2, C3 and C4.
  scoring: In the Cleanup Phase, Control of your nearest Span is worth nothing, the center Span 2 Victory Points and the farthest Span 3.
  text: The deck is swaying. A character that is Pushed or Pulled while it Contests a Span suffers 1 {damage}, unless it has Flight.

- id: crisis-election-night-goes-sideways
  name: Election Night Goes Sideways
  kind: crisis_secure
  threat: 16
  exportCode: '90040301'
  emblem: vote
  setup: Put five Precinct Sites at A3, C2, C3, C4 and E3.
  scoring: In the Cleanup Phase, the player with more rosettes on the table scores 3 Victory Points, and the other scores 1. On a tie, both score 2.
  text: A character may Interact with a Precinct that no enemy Contests to pin your rosette on it, replacing any other. The rosette stays when the character leaves.

- id: crisis-parade-balloons-break-loose
  name: Parade Balloons Break Loose
  kind: crisis_secure
  threat: 15
  exportCode: '90050301'
  emblem: balloon-dog
  setup: Put three Mooring Sites at B3, C3 and D3.
  scoring: Each Mooring that you Control in the Cleanup Phase is worth 1 Victory Point.
  text: After scoring, the player with fewer Victory Points moves each Mooring up to Short. On a tie, the wind drops and they stay put.

- id: crisis-five-alarms-in-the-garment-district
  name: Five Alarms in the Garment District
  kind: crisis_secure
  threat: 19
  exportCode: '90060301'
  emblem: fire-extinguisher
  setup: Put four Warehouse Sites at A3, C2, C4 and E3, each touching a Lasting fire Hazard on the side nearest C3.
  scoring: In the Cleanup Phase, score 1 Victory Point for each Warehouse that you Control with no fire Hazard within range 1.
  text: A character may Interact with a Warehouse to remove one fire Hazard within range 1 of it. At the start of round 4, all four fires break out again.

- id: crisis-seance-at-the-stock-exchange
  name: Séance at the Stock Exchange
  kind: crisis_secure
  threat: 17
  exportCode: '90070301'
  emblem: crystal-ball
  setup: Put two Circle Sites at B3 and D3.
  scoring: In the Cleanup Phase, roll a die for each Circle that you Control. It pays 3 Victory Points on {critical}, 1 on {blank} or {failure}, and 2 on any other face.
  text: Characters that Contest a Circle add 1 die to their {mystic} attacks and cannot Heal.

- id: crisis-the-park-is-spreading
  name: The Park Is Spreading
  kind: crisis_secure
  threat: 19
  exportCode: '90080301'
  emblem: circle-forest
  setup: Put one Grove Site at C3. Add Groves at A3 and E3 when round 2 starts, and at C1 and C5 when round 4 starts.
  scoring: In the Cleanup Phase, score 1 Victory Point for each Grove that you Control. From round 4, the Grove nearest your opponent’s edge is worth 2.
  text: After scoring, each character that Contests a Grove takes a {physical} Test. It Heals 1 if it succeeds and gains Snare if it fails.

- id: crisis-vault-breach-downtown
  name: Vault Breach Downtown
  kind: crisis_extract
  threat: 17
  exportCode: '90010302'
  emblem: strongbox
  setup: Put three Bullion Prizes at B3, C3 and D3.
  scoring: Each Bullion that your squad Carries in the Cleanup Phase is worth 1 Victory Point.
  text: Gold is heavy. A character of Size 2 or less that Carries Bullion cannot use Flight or Advance farther than Medium.

- id: crisis-penguins-loose-on-the-metro
  name: Penguins Loose on the Metro
  kind: crisis_extract
  threat: 15
  exportCode: '90020302'
  emblem: penguin
  setup: Put five Penguin Prizes at A3, B3, C3, D3 and E3.
  scoring: In the Cleanup Phase, score 1 Victory Point for each Penguin that your squad Carries.
  text: After scoring, roll a die for each carried Penguin. On {blank}, it wriggles free and is Dropped. On {failure}, it bites for 1 {damage} and is Dropped.

- id: crisis-meteorite-in-the-reservoir
  name: Meteorite in the Reservoir
  kind: crisis_extract
  threat: 20
  exportCode: '90030302'
  emblem: burning-meteor
  setup: Put one Meteorite Prize at C3, and a Lasting flood Hazard at B3 and D3.
  scoring: If your squad Carries the Meteorite in the Cleanup Phase, score 3 Victory Points.
  text: It is still hot. When the carrier ends its activation, it gains 2 {power} and suffers 2 {damage}, or no {damage} if it is in a flood Hazard.

- id: crisis-the-star-witness-runs
  name: The Star Witness Runs
  kind: crisis_extract
  threat: 18
  exportCode: '90040302'
  emblem: banging-gavel
  setup: Put two Witness Prizes at A3 and E3. One is a decoy, but nobody knows which.
  scoring: In the Cleanup Phase, score 1 Victory Point for each Witness that your squad Carries, or 3 if it is the only Witness left.
  text: When round 4 starts, the player with Initiative rolls a die. On {critical}, {wild} or {hit}, remove the Witness that began at A3. Otherwise remove the other.

- id: crisis-overdue-books-bite-back
  name: Overdue Books Bite Back
  kind: crisis_extract
  threat: 16
  exportCode: '90050302'
  emblem: evil-book
  setup: Put four Grimoire Prizes at B2, D2, B4 and D4.
  scoring: Each Grimoire that your squad Carries in the Cleanup Phase is worth 1 Victory Point.
  text: A character that picks up a Grimoire takes a {mystic} Test and gains Jinx if it fails. A carrier may treat its attacks of cost 0 as {mystic}.

- id: crisis-ticking-parcels-at-the-post-office
  name: Ticking Parcels at the Post Office
  kind: crisis_extract
  threat: 19
  exportCode: '90060302'
  emblem: time-bomb
  setup: Put four Parcel Prizes at A3, B3, D3 and E3.
  scoring: In the Cleanup Phase, score 1 Victory Point for each Parcel that your squad Carries, or 2 if the carrier is wholly in your opponent’s half.
  text: After scoring in rounds 3 and 5, every Parcel goes off. Its carrier and each other character within range 1 suffer 2 {damage}. Return the Parcels to their starting points.

- id: crisis-something-hatched-at-the-docks
  name: Something Hatched at the Docks
  kind: crisis_extract
  threat: 18
  exportCode: '90070302'
  emblem: alien-egg
  setup: Put three Egg Prizes at A3, C3 and E3.
  scoring: In the Cleanup Phase, score 1 Victory Point for each Egg that your squad Carries, and 1 more if any of them has had the same carrier since the previous round.
  text: The mother is listening. After a carrier makes an attack, its opponent may Push it Short in any direction.

- id: crisis-who-has-the-mayors-brain
  name: Who Has the Mayor’s Brain?
  kind: crisis_extract
  threat: 16
  exportCode: '90080302'
  emblem: brain
  setup: Put three Jar Prizes at C2, C3 and C4. A squad cannot pick up the Jar nearest its own edge until an enemy has Dropped it.
  scoring: In the Cleanup Phase, score 1 Victory Point for each Jar that your squad Carries, and 1 more if it Carries the most.
  text: The Mayor has loud advice. A carrier may Reroll 1 defense die in each roll, but cannot have Cover.
