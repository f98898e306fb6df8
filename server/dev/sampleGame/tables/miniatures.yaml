# Special sculpts. Every stat card also has a standard miniature, which the loader adds.
- id: miniature-stormcaller-rooftop
  name: Stormcaller, Rooftop Broadcast
  characterIds: [stormcaller]
- id: miniature-passing-the-flame
  name: Passing the Flame
  characterIds: [lamplighter-odessa-pike, lamplighter-jun-pike]
