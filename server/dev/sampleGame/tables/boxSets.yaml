# characterIds stands for every stat card of those characters and the standard miniature of each card.
# color must be that of the first character's affiliation, which the app uses for the header behind the art.
- id: box-hc-01
  name: Halcyon City Core Set
  sku: HC-01
  emblem: modern-city
  color: '#c42b2b'
  characterIds: [cinder-king, stormcaller, kestrel, ash-walker, old-fang, doc-sawbuck, the-comptroller, mr-rivet, blackdamp, temp-9]
  cardIds:
    - tactic-air-cover
    - tactic-weather-the-storm
    - tactic-all-in-right-now
    - tactic-borrowed-time
    - tactic-protection-racket
    - tactic-duct-tape
    - tactic-open-the-hydrant
    - tactic-look-behind-you
    - tactic-front-page-photo
    - tactic-condemned-building
    - tactic-taxi
    - tactic-manhole-lid
    - tactic-keep-them-talking
    - tactic-third-coffee
    - tactic-fire-escape
    - tactic-cook-the-books
    - crisis-ion-storm-hits-the-grid
    - crisis-the-levee-gives-way
    - crisis-standoff-on-tollgate-bridge
    - crisis-vault-breach-downtown
    - crisis-the-star-witness-runs
    - crisis-ticking-parcels-at-the-post-office

- id: box-hc-02
  name: Skywatch Pack
  sku: HC-02
  emblem: winged-emblem
  color: '#2563d9'
  characterIds: [captain-zenith, rook, auntie-ballast, contrail]
  cardIds: [tactic-air-cover, tactic-scramble-all-wings, tactic-storm-front, tactic-cleared-to-land, tactic-the-speech]

- id: box-hc-03
  name: Big Foundry
  sku: HC-03
  emblem: anvil-impact
  color: '#b8541a'
  characterIds: [big-foundry]
  cardIds: [tactic-tap-the-furnace, tactic-condemned-building]

- id: box-hc-04
  name: Hollow Court Pack
  sku: HC-04
  emblem: magic-gate
  color: '#b02a76'
  characterIds: [the-pale-regent, madame-basilisk, granny-nettle, exhibit-twelve]
  cardIds: [tactic-back-door, tactic-masked-ball, tactic-private-viewing, tactic-reading-of-the-will, tactic-the-thirteenth-chime]

- id: box-hc-05
  name: Wildkin Pack
  sku: HC-05
  emblem: paw-print
  color: '#1f7a45'
  characterIds: [mother-culvert, thornhart, the-apiarist, bin-bandit]
  cardIds: [tactic-call-the-hunt, tactic-play-possum, tactic-one-more-moon, tactic-spring-thaw]

- id: box-hc-06
  name: Night Circuit Pack
  sku: HC-06
  emblem: circuitry
  color: '#6d3fd1'
  characterIds: [ringback, zero-day, dr-curfew, ash-walker]
  cardIds: [tactic-rolling-blackout, tactic-wrong-number, tactic-left-luggage, tactic-loop-the-footage]

- id: box-hc-07
  name: Street Saints Pack
  sku: HC-07
  emblem: three-friends
  color: '#8f6d0a'
  characterIds: [elan, porchlight-odessa-pike, el-penon, fixie]
  cardIds: [tactic-en-garde, tactic-block-party, tactic-i-know-a-shortcut, tactic-from-the-top-rope]

- id: box-hc-08
  name: Far Orbit Pack
  sku: HC-08
  emblem: ringed-planet
  color: '#0e7c86'
  characterIds: [ktharr-the-exile, apogee, good-dog-vostok, the-choir-of-io]
  cardIds: [tactic-downlink, tactic-launch-window, tactic-one-sixth-gravity, tactic-diplomatic-pouch]

- id: box-hc-09
  name: Ember Pact Pack
  sku: HC-09
  emblem: fire-bowl
  color: '#c42b2b'
  characterIds: [the-brimstone-notary, matchstick-molly, salamandrine, sister-tallow, vitrine]
  cardIds:
    - tactic-fan-the-embers
    - tactic-too-hot-to-hold
    - tactic-signed-in-soot
    - tactic-coronation-by-fire
    - tactic-still-warm
    - crisis-five-alarms-in-the-garment-district

- id: box-hc-10
  name: Iron Syndicate Pack
  sku: HC-10
  emblem: gear-hammer
  color: '#b8541a'
  characterIds: [the-comptroller, lodestone-lil, mr-rivet, temp-9]
  cardIds: [tactic-borrowed-time, tactic-double-shift, tactic-cook-the-books]

- id: box-hc-11
  name: Perihelia & Señora Cometa
  sku: HC-11
  emblem: orbital
  color: '#0e7c86'
  characterIds: [perihelia, senora-cometa]
  cardIds: [tactic-signal-delay, crisis-meteorite-in-the-reservoir]

- id: box-hc-12
  name: 'Linden: Root and Branch'
  sku: HC-12
  emblem: oak
  color: '#1f7a45'
  characterIds: [linden]
  cardIds: [tactic-through-the-cracks, tactic-spring-thaw, crisis-the-park-is-spreading]

- id: box-hc-13
  name: Last Train to Harrow Quay
  sku: HC-13
  emblem: ticket
  color: '#6d3fd1'
  characterIds: [last-train, nine-lives-odea]
  cardIds: [tactic-mind-the-gap, tactic-rush-hour, crisis-penguins-loose-on-the-metro]

- id: box-hc-14
  name: Zenith & Nadir
  sku: HC-14
  emblem: duality-mask
  color: '#b02a76'
  characterIds: [nadir, captain-zenith]
  cardIds: [tactic-since-the-academy, tactic-the-speech, tactic-deja-vu]

- id: box-hc-15
  name: The Nursery at Voss House
  sku: HC-15
  emblem: spooky-house
  color: '#b02a76'
  characterIds: [little-miss-marrow]
  cardIds: [tactic-look-behind-you, crisis-seance-at-the-stock-exchange, crisis-overdue-books-bite-back]

- id: box-hc-16
  name: 'Porchlight: Two Generations'
  sku: HC-16
  emblem: lantern-flame
  color: '#8f6d0a'
  characterIds: [porchlight-odessa-pike, porchlight-jun-pike]
  miniatureIds: [miniature-passing-the-flame]
  cardIds: [tactic-the-family-business, tactic-no-after-you]

- id: box-hc-17
  name: A Bad Week at City Hall
  sku: HC-17
  emblem: capitol
  color: '#4a5568'
  cardIds:
    - tactic-butterfingers
    - tactic-police-line
    - tactic-key-to-the-city
    - crisis-election-night-goes-sideways
    - crisis-parade-balloons-break-loose
    - crisis-something-hatched-at-the-docks
    - crisis-who-has-the-mayors-brain

- id: box-hc-18
  name: 'Stormcaller: Anniversary Edition'
  sku: HC-18
  emblem: lightning-trio
  color: '#2563d9'
  miniatureIds: [miniature-stormcaller-rooftop]
  cardIds: [stat-stormcaller, tactic-storm-front, tactic-stolen-thunder, tactic-weather-the-storm]
