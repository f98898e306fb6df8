# Special sculpts. Every stat card also has a standard miniature, which the loader adds.
- id: miniature-stormcaller-rooftop
  name: Stormcaller, Rooftop Broadcast
  characterIds: [stormcaller]
- id: miniature-passing-the-flame
  name: Passing the Flame
  characterIds: [porchlight-odessa-pike, porchlight-jun-pike]
