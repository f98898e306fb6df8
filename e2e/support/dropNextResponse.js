/** The server handles the device's next request to `url`, and the device receives no response. */
export function dropNextResponse({page}, url) {
    async function dropResponse(route) {
        await route.fetch();
        await route.abort();
    }
    return page.route(url, dropResponse, {times: 1});
}
