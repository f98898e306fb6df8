import {describe, expect, it, vi} from 'vitest';
import {createCatalogRepository} from '../../src/catalog/catalogRepository.js';
import {createCatalogService} from '../../src/catalog/catalogService.js';
import {buildCompleteCatalogFile} from '../support/catalogBuilders.js';
import {setUpCatalogDatabase} from './support/catalogDatabase.js';

const catalog = setUpCatalogDatabase(buildCompleteCatalogFile());

function createObservedService() {
    const repository = createCatalogRepository(catalog.database);
    return {getVersionSpy: vi.spyOn(repository, 'getVersion'), findChangesSpy: vi.spyOn(repository, 'findChanges'), service: createCatalogService(repository)};
}

describe('the catalog service', () => {
    it('makes one version query for concurrent requests', async () => {
        const {service, getVersionSpy} = createObservedService();

        await Promise.all([service.getFullResponse(), service.getCatalogIndex()]);

        expect(getVersionSpy).toHaveBeenCalledOnce();
    });

    it('does not reuse a failed version query', async () => {
        const {service, getVersionSpy} = createObservedService();
        getVersionSpy.mockRejectedValueOnce(new Error('connection lost'));
        await expect(service.getCatalogIndex()).rejects.toThrow('connection lost');

        expect((await service.getCatalogIndex()).version).toBe(1);
    });

    it('loads the full catalog once for concurrent requests', async () => {
        const {service, findChangesSpy} = createObservedService();

        await Promise.all([service.getFullResponse(), service.getFullResponse(), service.getCatalogIndex()]);

        expect(findChangesSpy).toHaveBeenCalledOnce();
    });

    it('does not cache a failed load', async () => {
        const {service, findChangesSpy} = createObservedService();
        findChangesSpy.mockRejectedValueOnce(new Error('connection lost'));
        await expect(service.getCatalogIndex()).rejects.toThrow('connection lost');

        expect((await service.getCatalogIndex()).version).toBe(1);
    });

    it('moves a deleted card to the retired cards of its index', async () => {
        await catalog.service.getCatalogIndex();
        await catalog.query("DELETE FROM cards WHERE id = 'tactic-air-cover'");

        const {cardsById, retiredCardsById} = await catalog.service.getCatalogIndex();

        expect(cardsById.has('tactic-air-cover')).toBe(false);
        expect(retiredCardsById.get('tactic-air-cover').name).toBe('Air Cover');
    });
});
