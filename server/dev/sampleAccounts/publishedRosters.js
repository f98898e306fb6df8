/** Other players' published rosters, oldest first. */
export const PUBLISHED_ROSTERS = [
    {ownerName: 'Jade Heron', ageDays: 41, name: 'Feral hours', affiliationId: 'wildkin', allyId: 'street-saints'},
    {ownerName: 'SixOfCrits', ageDays: 33, name: 'Overtime pay', affiliationId: 'iron-syndicate', allyId: 'ember-pact', formatId: 'event'},
    {ownerName: 'Brûlée', ageDays: 27, name: 'Équipe flambée', affiliationId: 'ember-pact', allyId: 'hollow-court'},
    {ownerName: 'Nimble Otter', ageDays: 22, name: 'Last stop', affiliationId: 'night-circuit', allyId: 'street-saints'},
    {ownerName: 'Jade Heron', ageDays: 18, name: 'Escape velocity', affiliationId: 'far-orbit', allyId: 'skywatch', formatId: 'event'},
    {ownerName: 'SixOfCrits', ageDays: 14, name: 'Neighborhood watch', affiliationId: 'street-saints', allyId: 'night-circuit'},
    {ownerName: 'Nimble Otter', ageDays: 11, name: 'Air superiority', affiliationId: 'skywatch', allyId: 'far-orbit', formatId: 'event'},
    {ownerName: 'Brûlée', ageDays: 8, name: 'Dead man’s hand', affiliationId: 'hollow-court', allyId: 'ember-pact'},
    {ownerName: 'Jade Heron', ageDays: 6, name: 'Rust never sleeps', affiliationId: 'iron-syndicate', allyId: 'night-circuit'},
    {ownerName: 'SixOfCrits', ageDays: 4, name: 'Lights out (regionals, 4-1)', affiliationId: 'night-circuit', allyId: 'hollow-court', formatId: 'event'},
    {ownerName: 'Nimble Otter', ageDays: 3, name: 'Park rangers', affiliationId: 'wildkin', allyId: 'skywatch'},
    {ownerName: 'Brûlée', ageDays: 2, name: 'Slow burn', affiliationId: 'ember-pact', allyId: 'iron-syndicate', formatId: 'event'},
];
