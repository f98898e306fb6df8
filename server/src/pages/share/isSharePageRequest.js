const LINK_PREVIEW_USER_AGENT = /bot|facebookexternalhit|whatsapp|preview/i;

/** A share link defaults to JSON, except for the crawlers of chat apps, which accept any type and need the page's preview tags. */
export function isSharePageRequest(request) {
    const isCrawler = LINK_PREVIEW_USER_AGENT.test(request.get('User-Agent') ?? '');
    return request.path.startsWith('/r/') && request.accepts(isCrawler ? ['html', 'json'] : ['json', 'html']) === 'html';
}
