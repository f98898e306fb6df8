# Tactics that any squad may take. An affiliation's own tactics are in its file.
- id: tactic-weather-the-storm
  name: Weather the Storm
  timing: reactive
  exportCode: '90010201'
  emblem: lightning-dome
  text: When an enemy declares a Beam or an Area Attack, each target may pay 1 {power}. Those that do roll 2 more defense dice and gain no Conditions from it.
- id: tactic-all-in-right-now
  name: All In, Right Now
  timing: active
  exportCode: '90420201'
  emblem: punch-blast
  text: The active character pays all its {power}, at least 3. Its next attack this turn adds 1 die for each {power} paid, up to 6 dice, and gains it no {power}.
- id: tactic-duct-tape
  name: Duct Tape
  timing: active
  exportCode: '90430201'
  emblem: bandage-roll
  text: A character pays 2 {power} and Heals 3. The next time it is Pushed, Pulled or Thrown, the tape gives way and it suffers 1 {damage}.
- id: tactic-open-the-hydrant
  name: Open the Hydrant
  timing: either
  exportCode: '90440201'
  emblem: water-splash
  text: |-
    Play on your turn, or when a character in your squad gains Burn.
    A character pays 1 {power}. Put a flood Hazard within range 2 of it. Everyone in the flood loses Burn at once.
- id: tactic-look-behind-you
  name: Look Behind You!
  timing: reactive
  exportCode: '90450201'
  emblem: pointing
  text: After an enemy rolls defense dice, the attacker may pay 2 {power}. The enemy must Reroll every {block}. It cannot believe that worked.
- id: tactic-front-page-photo
  name: Front-Page Photo
  timing: reactive
  exportCode: '90460201'
  emblem: newspaper
  text: When a character in your squad Downs or Defeats an enemy of higher {threat} with an attack, it may pay 2 {power}. Score 1 Victory Point.
- id: tactic-rush-hour
  name: Rush Hour
  timing: reactive
  exportCode: '90470201'
  emblem: traffic-lights-red
  text: At the end of a Power Phase, your characters may pay 4 {power} between them. This round, characters without Flight cannot Advance farther than Medium, or more than once a turn.
- id: tactic-condemned-building
  name: Condemned Building
  timing: active
  exportCode: '90480201'
  emblem: wrecking-ball
  text: A character chooses Terrain within range 2, up to Size 4, and pays {power} equal to its Size. Each character that touches it suffers 1 {damage}. Then Demolish it.
- id: tactic-no-after-you
  name: No, After You
  timing: reactive
  exportCode: '90490201'
  emblem: top-hat
  text: When your turn begins, you may Pass even if you have as many characters left to activate as your opponent, or more. One character in your squad gains 1 {power}.
- id: tactic-taxi
  name: Taxi!
  timing: active
  exportCode: '90500201'
  emblem: city-car
  text: A character with no Prize, up to Size 3, pays 2 to 4 {power}. Teleport it within a range equal to the fare. It cannot end on Terrain or attack this turn.
- id: tactic-butterfingers
  name: Butterfingers
  timing: reactive
  exportCode: '90510201'
  emblem: banana-peel
  text: When an enemy that Carries a Prize rolls two or more {failure} in one roll, a character within range 4 of it may pay 1 {power}. The enemy Drops that Prize.
- id: tactic-manhole-lid
  name: Manhole Lid
  timing: either
  exportCode: '90520201'
  emblem: metal-disc
  text: |-
    Choose one:
    **On your turn,** the active character makes the attack below as a Free Attack.
    **When a character in your squad is targeted,** it pays 2 {power} and gains a Ward.
  abilities:
    - name: Municipal Discus
      attack: {damageType: physical, range: 3, strength: 4, cost: 2}
      text: '{wild} The target gains Stun.'
- id: tactic-keep-them-talking
  name: Keep Them Talking
  timing: reactive
  exportCode: '90530201'
  emblem: conversation
  text: When an enemy pays 4 or more {power} for an attack, one target may pay 1 {power} to ask about the plan. Before dice are rolled, two of its allies may Advance Short.
- id: tactic-third-coffee
  name: Third Coffee
  timing: active
  exportCode: '90540201'
  emblem: coffee-cup
  text: The active character gains 2 {power} and loses Chill and Stun. When its activation ends, the shakes set in and it gains Shock.
- id: tactic-police-line
  name: Police Line
  timing: active
  exportCode: '90550201'
  emblem: crime-scene-tape
  text: A character pays 3 {power} and chooses a Site or loose Prize within range 2. Nobody can Interact with it until the round ends.
- id: tactic-deja-vu
  name: Déjà Vu
  timing: active
  exportCode: '90560201'
  emblem: backward-time
  text: A character pays 3 {power}. Take back another Tactic Card that you have played. You may play it again, and have the feeling that you already did.
- id: tactic-since-the-academy
  name: Since the Academy
  timing: reactive
  exportCode: '90570201'
  emblem: face-to-face
  text: After deployment, choose one of your characters and an enemy of equal {threat}. For the whole game, each may Reroll 2 dice when it attacks the other. Yours starts with 1 {power}.
- id: tactic-fire-escape
  name: Fire Escape
  timing: reactive
  exportCode: '90580201'
  emblem: ladder
  text: After an attack on a character of Size 2 or less ends, that character may pay 1 {power}. Teleport it onto a piece of Terrain within range 1.
- id: tactic-stolen-thunder
  name: Stolen Thunder
  timing: reactive
  exportCode: '90590201'
  emblem: bottled-bolt
  text: When an enemy is about to roll Bonus Dice, one of your characters within range 3 may pay 2 {power}. Those dice are not rolled. Add them to that character’s next attack instead.
- id: tactic-key-to-the-city
  name: Key to the City
  timing: reactive
  exportCode: '90600201'
  emblem: star-key
  text: When you score 4 or more Victory Points in one Cleanup Phase, give this card to a Healthy character in your squad. It has the superpower below until it is Downed.
  abilities:
    - name: Civic Pride
      type: innate
      text: When Control of a Site that this character Contests is tied, you Control it.
