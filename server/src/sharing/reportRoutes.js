import {Router} from 'express';

export function createReportRouter(reportService) {
    const router = Router();

    router.post('/r/:slug/report', async (request, response) => {
        await reportService.reportRoster({pathSegment: request.params.slug, reason: request.body.reason, ipAddress: request.ip});
        response.status(204).end();
    });

    return router;
}
