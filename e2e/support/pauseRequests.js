/** Keeps requests that match `urlPattern` pending until the returned function is called. */
export async function pauseRequests({page}, urlPattern) {
    let resumeRequests;
    const resumption = new Promise((resolve) => {
        resumeRequests = resolve;
    });
    await page.route(urlPattern, (route) => resumption.then(() => route.fallback()));
    return resumeRequests;
}
