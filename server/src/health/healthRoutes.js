import {Router} from 'express';

export function createHealthRouter({healthRepository}) {
    const router = Router();

    router.get('/health', async (_request, response) => {
        await healthRepository.checkConnection();
        response.json({status: 'ok'});
    });

    return router;
}
