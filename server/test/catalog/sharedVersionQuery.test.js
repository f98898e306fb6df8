import {expect, it, vi} from 'vitest';
import {createInMemoryCatalogRepository} from '../../dev/inMemory/catalogRepository.js';
import {createCatalogService} from '../../src/catalog/catalogService.js';
import {buildCatalogFile} from '../support/catalogBuilders.js';

function createSpiedService() {
    const repository = createInMemoryCatalogRepository(buildCatalogFile());
    return {getVersionSpy: vi.spyOn(repository, 'getVersion'), service: createCatalogService(repository)};
}

it('makes one version query for concurrent requests', async () => {
    const {service, getVersionSpy} = createSpiedService();

    await Promise.all([service.getFullResponse(), service.getCatalogIndex()]);

    expect(getVersionSpy).toHaveBeenCalledTimes(1);
});

it('does not reuse a failed version query', async () => {
    const {service, getVersionSpy} = createSpiedService();
    getVersionSpy.mockRejectedValueOnce(new Error('connection lost'));
    await Promise.allSettled([service.getCatalogIndex()]);

    expect((await service.getCatalogIndex()).version).toBe(1);
});
