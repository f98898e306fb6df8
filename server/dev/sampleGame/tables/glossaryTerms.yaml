- id: term-activation
  term: Activation
  aliases: [activations]
  rulesLink: the-round#activation-phase
  body: 'One character’s share of the round: two actions, plus any superpowers and Interacts that it can pay for. Each character gets one a round.'
- id: term-activation-phase
  term: Activation Phase
  rulesLink: the-round#activation-phase
  body: The middle of the round. Players take turns, starting with whoever has Initiative, until every character has had its Activation.
- id: term-advance
  term: Advance
  aliases: [advances, advanced, advancing]
  rulesLink: movement#advance
  body: A move that a character makes by itself, along any path up to the stated distance, or up to its Speed if none is stated. Enemies, tall Terrain and most Hazards get in the way.
- id: term-affiliation
  term: Affiliation
  aliases: [affiliations]
  rulesLink: setting-up#affiliation-and-leader
  body: One of the city’s eight factions. A Squad may claim one whose members make up its majority, which unlocks a Leader and that faction’s Tactic Cards.
- id: term-alter-ego
  term: Alter Ego
  aliases: [alter egos]
  rulesLink: setting-up#squads
  body: The person behind the mask. Two characters with the same one can share a Roster but never a Squad.
- id: term-amphibious
  term: Amphibious
  rulesLink: keywords#amphibious
  body: This character ignores the drawbacks of a flood Hazard, and has Cover while it is in one.
- id: term-anchored
  term: Anchored
  rulesLink: keywords#anchored
  body: Enemies cannot Push, Pull or Throw this character. A Teleport still moves it.
- id: term-area-attack
  term: Area Attack
  aliases: [area attacks]
  rulesLink: attacks#area-attacks
  body: An attack on every enemy within the listed range and in Line of Sight. Pay once, then roll against each target separately.
- id: term-armored
  term: Armored
  rulesLink: keywords#armored
  body: When an attack would deal this character 2 or more {damage}, it deals 1 less.
- id: term-beam
  term: Beam
  aliases: [beams]
  rulesLink: attacks#beams
  body: An attack along a straight line as long as the listed range. Every enemy on the line and in Line of Sight is a target, nearest first.
- id: term-bleed
  term: Bleed
  rulesLink: conditions#bleed
  body: The first time in each turn that a character with this Condition Advances, it suffers 1 {damage}.
- id: term-blight
  term: Blight
  rulesLink: conditions#blight
  body: A character with this Condition cannot Heal or gain a Ward.
- id: term-bonus-dice
  term: Bonus Dice
  aliases: [bonus die]
  rulesLink: core-concepts#bonus-dice
  body: Every {critical} in your opening roll earns one extra die. Extra dice and Rerolls never earn more.
- id: term-burn
  term: Burn
  rulesLink: conditions#burn
  body: A character with this Condition suffers 1 {damage} when its Activation starts. A flood Hazard puts it out, and so does a Recover action.
- id: term-carry
  term: Carry
  aliases: [carries, carried, carrier, carrying]
  rulesLink: objectives#prizes
  body: A character holds a Prize by keeping the token on its card. It can hold only one at a time.
- id: term-chill
  term: Chill
  rulesLink: conditions#chill
  body: 'Every Advance by a character with this Condition is one step shorter: {long} becomes {medium}, and {medium} becomes {short}.'
- id: term-cleanup-phase
  term: Cleanup Phase
  rulesLink: the-round#cleanup-phase
  body: The end of the round. Score both crises, turn Downed characters to their Injured side, clear Hazards and settle Initiative.
- id: term-climb
  term: Climb
  aliases: [climbs, climbing]
  rulesLink: movement#climb
  body: This character can Advance onto and across Terrain of any Size at no extra cost.
- id: term-collision
  term: Collision
  aliases: [collisions]
  rulesLink: movement#collisions
  body: What happens when a Throw ends against something. A thrown character suffers 1 {damage}. A character that is struck takes a {physical} Test, and on a fail suffers {damage} equal to the Size of what hit it.
- id: term-companion
  term: Companion
  aliases: [companions]
  rulesLink: characters#companions
  body: A second miniature that comes with its owner and takes one action after the owner’s Activation. It never has {power}, and cannot Contest or Interact.
- id: term-condition
  term: Condition
  aliases: [conditions]
  rulesLink: conditions#duration
  body: A harmful effect that stays on a character, such as Burn or Stun. A character can have each one only once. It sheds one with a Recover action, and all of them when it is Downed.
- id: term-contest
  term: Contest
  aliases: [contests, contesting]
  rulesLink: objectives#sites
  body: A character counts toward Control of a Site while it is within range 1 of it, unless it is Downed, is a Companion or has Dread.
- id: term-control
  term: Control
  aliases: [controls]
  rulesLink: objectives#control
  body: A Site is yours while more of your characters Contest it than your opponent’s. If the numbers are level, the side with more Healthy characters there takes it.
- id: term-cover
  term: Cover
  rulesLink: attacks#cover
  body: A defender sheltering within range 1 of Terrain of its Size or more may change one {blank} to {block}. The piece must lie between it and an attacker beyond range 2.
- id: term-defeated
  term: Defeated
  aliases: [defeats]
  rulesLink: characters#defeated
  body: Out of the game. This happens when {damage} reaches Stamina on the Injured side, or on a card that has only one side.
- id: term-demolish
  term: Demolish
  aliases: [demolished]
  rulesLink: terrain#demolition
  body: Take the piece of Terrain off the table. Anyone standing on it lands in the same spot and suffers 1 {damage}, unless they have Flight.
- id: term-deployment-zone
  term: Deployment Zone
  rulesLink: setting-up#deployment
  body: The strip within range 2 of your own table edge, where your Squad starts the game.
- id: term-downed
  term: Downed
  aliases: [downs]
  rulesLink: characters#downed
  body: A Healthy character whose {damage} reaches its Stamina is laid on its side and Drops its Prize. It takes no part in the game until the Cleanup Phase, when it gets up Injured.
- id: term-drain
  term: Drain
  aliases: [drains]
  rulesLink: characters#power
  body: Take that much {power} from the target, or all it has if that is less, and add it to the draining character’s own.
- id: term-dread
  term: Dread
  rulesLink: conditions#dread
  body: A character with this Condition cannot Contest. It wears off at the end of the Cleanup Phase.
- id: term-drop
  term: Drop
  aliases: [drops, dropped]
  rulesLink: objectives#dropping-a-prize
  body: The Prize leaves its carrier. The carrier’s opponent puts it on the table within range 1 of that character.
- id: term-extract-crisis
  term: Extract Crisis
  aliases: [extract crises]
  rulesLink: objectives#prizes
  body: The red half of a mission. It scatters Prizes for characters to pick up and Carry.
- id: term-flight
  term: Flight
  rulesLink: keywords#flight
  body: This character Advances over Terrain, enemies and every Hazard except a storm. It needs room for its base where it lands.
- id: term-free-attack
  term: Free Attack
  rulesLink: attacks#free-attacks
  body: An attack that uses no action. Its {power} cost is still due.
- id: term-hazard
  term: Hazard
  aliases: [hazards]
  rulesLink: terrain#hazards
  body: 'A token for dangerous ground: fire, flood, storm, bramble or smoke. A character within range 1 is in it, and feels its effect on ending a move or an Activation there.'
- id: term-heal
  term: Heal
  aliases: [heals, healing]
  rulesLink: characters#healing-and-wards
  body: Remove that much {damage} from the character. It never turns an Injured card back over.
- id: term-healthy
  term: Healthy
  rulesLink: characters#damage
  body: The side of its card on which a character starts. It breaks ties for Control of a Site.
- id: term-immunity
  term: Immunity
  rulesLink: keywords#immunity
  body: This character never gains the Condition named in the brackets.
- id: term-initiative
  term: Initiative
  rulesLink: the-round#initiative
  body: The right to take the first turn of the round and to resolve effects first. In the Cleanup Phase it goes to the player with fewer Victory Points, or changes hands on a tie.
- id: term-injured
  term: Injured
  rulesLink: characters#damage
  body: The second side of a card, used after the character has been Downed. Its numbers and abilities may differ. Running out of Stamina here means being Defeated.
- id: term-interact
  term: Interact
  aliases: [interacts, interacted]
  rulesLink: objectives#interacting
  body: During its Activation, a character pays 1 {power} to use a Site or pick up a Prize within range 1. This takes no action.
- id: term-jinx
  term: Jinx
  rulesLink: conditions#jinx
  body: Every {wild} rolled by a character with this Condition counts as {blank}.
- id: term-keyword
  term: Keyword
  aliases: [keywords]
  rulesLink: keywords#reading-keywords
  body: A standard rule that a card lists by name alone, such as Flight or Armored. Each side of a card has its own list.
- id: term-lasting
  term: Lasting
  rulesLink: terrain#clearing-hazards
  body: A Hazard of this kind is not cleared in the Cleanup Phase. It stays until an effect removes it.
- id: term-leader
  term: Leader
  aliases: [leaders, leadership]
  rulesLink: setting-up#affiliation-and-leader
  body: The one character whose {leadership} ability your Squad uses. The ability must name your Affiliation, and works until that character is Defeated.
- id: term-line-of-sight
  term: Line of Sight
  rulesLink: core-concepts#line-of-sight
  body: One character sees another if a straight line joins their bases without crossing a storm Hazard, or Terrain of greater Size than both.
- id: term-machine
  term: Machine
  aliases: [machines]
  rulesLink: keywords#machine
  body: This character never gains Bleed or Blight. It suffers 1 {damage} whenever it gains Shock.
- id: term-marked
  term: Marked
  rulesLink: conditions#marked
  body: A character with this Condition has neither Stealth nor Cover, and anyone attacking it may Reroll 1 die.
- id: term-pass
  term: Pass
  rulesLink: the-round#passing
  body: Skip your turn. You may do so only while you have fewer characters left to activate than your opponent.
- id: term-phasing
  term: Phasing
  rulesLink: keywords#phasing
  body: This character Advances straight through Terrain and other characters, but cannot stop inside them.
- id: term-power-phase
  term: Power Phase
  rulesLink: the-round#power-phase
  body: The start of the round, when every character gains 1 {power}. Nobody can hold more than 10.
- id: term-prize
  term: Prize
  aliases: [prizes]
  rulesLink: objectives#prizes
  body: A portable objective from an Extract Crisis. Interact with a loose one to Carry it.
- id: term-pull
  term: Pull
  aliases: [pulls, pulled]
  rulesLink: movement#push-and-pull
  body: Slide the character straight toward the source of the effect. It stops, unharmed, at the first thing in its way.
- id: term-push
  term: Push
  aliases: [pushes, pushed]
  rulesLink: movement#push-and-pull
  body: Slide the character straight away from the source of the effect. It stops, unharmed, at the first thing in its way.
- id: term-recover
  term: Recover
  rulesLink: the-round#actions
  body: An action. The character removes one Condition from itself, or Heals 1 if it has none.
- id: term-regenerate
  term: Regenerate
  rulesLink: keywords#regenerate
  body: When its Activation starts, this character Heals the number in the brackets.
- id: term-reroll
  term: Reroll
  aliases: [rerolls, rerolled]
  rulesLink: core-concepts#rerolls-and-changes
  body: Roll the die again and keep the new face. Each player may do this to a given die only once, and never to a {failure}.
- id: term-roster
  term: Roster
  aliases: [rosters]
  rulesLink: setting-up#rosters
  body: 'Everything that you bring to the table: up to 10 characters, up to 10 Tactic Cards, and your crises. Each game’s Squad is picked from it.'
- id: term-secure-crisis
  term: Secure Crisis
  aliases: [secure crises]
  rulesLink: objectives#sites
  body: The blue half of a mission. It marks out Sites for the squads to Control.
- id: term-shock
  term: Shock
  rulesLink: conditions#shock
  body: Attacks by a character with Shock roll 1 fewer die, though never fewer than 1. Like any Condition, it can be removed with a Recover action.
- id: term-signature
  term: Signature
  rulesLink: keywords#signatures
  body: A Condition listed among a character’s Keywords. When that character’s attack shows two or more {critical}, the target gains it.
- id: term-site
  term: Site
  aliases: [sites]
  rulesLink: objectives#sites
  body: An objective from a Secure Crisis. Characters stand near it to Contest it, and cannot pick it up.
- id: term-size
  term: Size
  rulesLink: terrain#terrain-sizes
  body: How big a character or a piece of Terrain is, from 1 for a fox or a mailbox to 5 for an office block. It decides Line of Sight, Cover and what can be Thrown.
- id: term-snare
  term: Snare
  rulesLink: conditions#snare
  body: The next time a character with this Condition would Advance, it stays where it is and loses the Condition instead.
- id: term-speed
  term: Speed
  rulesLink: movement#distances
  body: 'How far a character goes with an Advance action: {short} is 3 inches, {medium} is 5 and {long} is 7.'
- id: term-squad
  term: Squad
  aliases: [squads]
  rulesLink: setting-up#squads
  body: The characters, and up to 5 Tactic Cards, that you pick from your Roster for one game. The characters’ total {threat} must fit the Threat Limit.
- id: term-stamina
  term: Stamina
  rulesLink: characters#damage
  body: How much {damage} a character can take on its current side before it is Downed or Defeated.
- id: term-stealth
  term: Stealth
  rulesLink: keywords#stealth
  body: Attacks from beyond range 3 cannot target this character, unless it is Marked or Carries a Prize.
- id: term-stun
  term: Stun
  rulesLink: conditions#stun
  body: A character with this Condition cannot use {reactive} superpowers, and pays 1 more {power} for {active} ones.
- id: term-success
  term: Success
  aliases: [successes]
  rulesLink: core-concepts#dice
  body: A die that counts. For an attack these are {critical}, {wild} and {hit}. For a defense or a Test they are {critical}, {wild} and {block}.
- id: term-sunder
  term: Sunder
  rulesLink: attacks#sunder
  body: Discard that many of the defender’s {block} results before Successes are compared.
- id: term-swap
  term: Swap
  aliases: [swaps]
  rulesLink: movement#teleport-and-swap
  body: Two characters Teleport at once, each to the spot that the other left. If either base does not fit, neither moves.
- id: term-tactic-card
  term: Tactic Card
  aliases: [tactic cards]
  rulesLink: powers-and-tactics#tactic-cards
  body: A trick that your Squad can play once a game. You take up to 5, and they lie face up.
- id: term-teleport
  term: Teleport
  aliases: [teleports, teleported]
  rulesLink: movement#teleport-and-swap
  body: Lift the miniature and set it down where the effect says. Nothing in between matters, and it is not an Advance.
- id: term-terrain
  term: Terrain
  rulesLink: terrain#terrain-sizes
  body: 'The scenery: kiosks, cars, trees and buildings. Every piece has a Size, agreed before the game.'
- id: term-test
  term: Test
  aliases: [tests]
  rulesLink: core-concepts#tests
  body: Roll as many dice as the named defense, with Bonus Dice as usual. The character succeeds with 2 or more Successes and fails otherwise.
- id: term-threat-limit
  term: Threat Limit
  rulesLink: setting-up#crises
  body: The most {threat} that a Squad may total, from 15 to 20. It comes from one of the mission’s two crises.
- id: term-throw
  term: Throw
  aliases: [throws, thrown]
  rulesLink: movement#throw
  body: Send a character or a piece of Terrain in a straight line, in a direction that the thrower picks. If it meets something, there is a Collision.
- id: term-transform
  term: Transform
  aliases: [transforms]
  rulesLink: characters#forms
  body: Exchange the character’s card and miniature for those of its other form. It keeps its side, {damage}, {power} and tokens.
- id: term-trigger
  term: Trigger
  aliases: [triggers]
  rulesLink: attacks#triggers
  body: A line of an attack that starts with die faces. It takes effect once if the final attack roll shows all of them.
- id: term-victory-point
  term: Victory Point
  aliases: [victory points]
  rulesLink: objectives#winning
  body: The score. Reach 16 to win on the spot, or have more than your opponent after round 6.
- id: term-ward
  term: Ward
  aliases: [wards]
  rulesLink: characters#healing-and-wards
  body: A protective token. The next time an attack would damage the character, discard it to prevent up to 2 {damage}. A character holds one at most.
