/** Returns the longest unique card names of `kind`, which are the likeliest to overflow a layout. */
export async function fetchLongestNames(server, kind, nameCount) {
    const {rows} = await server.query('SELECT name FROM cards WHERE kind = $1 GROUP BY name HAVING count(*) = 1 ORDER BY length(name) DESC, name LIMIT $2', [
        kind,
        nameCount,
    ]);
    return rows.map(({name}) => name);
}

/** Returns the longest card names that fill every slot of a Classic roster. */
export async function fetchLongestRosterNames(server) {
    const nameCounts = {stat: 10, tactic: 10, crisis_secure: 3, crisis_extract: 3};
    const nameLists = await Promise.all(Object.entries(nameCounts).map(([kind, nameCount]) => fetchLongestNames(server, kind, nameCount)));
    return nameLists.flat();
}
