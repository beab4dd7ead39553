import { getSuccessBody, TEST_NUMBER, type UserDriver } from './support/api-driver';
import { buildError, describeContract } from './support/describe-contract';

const UNKNOWN_CODE = '222222';

describeContract('groups', (api) => {
  let owner: UserDriver;
  let group: { id: string; joinCode: string };

  beforeEach(async () => {
    owner = await api.createUser({ firstName: 'Olga', testNumber: TEST_NUMBER });
    group = await owner.getOwnGroup();
  });

  const joinGroup = (user: UserDriver, code: string) =>
    user.request('POST', '/groups/join', { code });
  const removeMember = (user: UserDriver, member: UserDriver) =>
    user.request('DELETE', `/groups/${group.id}/members/${member.id}`);
  const renewCode = (user: UserDriver) => user.request('POST', `/groups/${group.id}/code`);

  test('a new user has an empty group with a code free of look-alike characters', async () => {
    const joinCode = expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/);
    expect(await owner.send('GET', '/groups')).toEqual({
      own: { id: expect.any(String), joinCode, members: [] },
      joined: [],
    });
  });

  describe('joining', () => {
    test('reads a code in any case, with spaces or a dash', async () => {
      const code = ` ${group.joinCode.slice(0, 3)}-${group.joinCode.slice(3)}`.toLowerCase();
      const { status, body } = await joinGroup(await api.createUser(), code);
      expect({ status, body }).toEqual({
        status: 200,
        body: { id: group.id, ownerFirstName: 'Olga' },
      });
    });

    test('lists the group for the member', async () => {
      const member = await api.createMember(owner);
      const { joined } = await member.send('GET', '/groups');
      expect(joined).toEqual([{ id: group.id, ownerFirstName: 'Olga' }]);
    });

    test('twice lists the member once', async () => {
      const member = await api.createMember(owner);
      expect(await joinGroup(member, group.joinCode)).toMatchObject({ status: 200 });
      const { members } = await owner.getOwnGroup();
      expect(members).toEqual([{ userId: member.id, firstName: 'Mia' }]);
    });

    test("refuses one's own group", async () => {
      expect(await joinGroup(owner, group.joinCode)).toMatchObject(buildError(409, 'own_group'));
    });

    test('refuses an unknown code', async () => {
      const response = await joinGroup(owner, UNKNOWN_CODE);
      expect(response).toMatchObject(buildError(404, 'join_code_unknown'));
    });

    test.each([
      [9, 200],
      [10, 429],
    ])('after %d wrong codes the right one gets %d', async (attemptCount, status) => {
      const user = await api.createUser();
      for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        await joinGroup(user, UNKNOWN_CODE);
      }
      expect(await joinGroup(user, group.joinCode)).toMatchObject({ status });
    });
  });

  describe('a new code', () => {
    test('replaces the old one', async () => {
      const { body } = await renewCode(owner);
      const user = await api.createUser();
      expect(await joinGroup(user, group.joinCode)).toMatchObject({ status: 404 });
      expect(await joinGroup(user, body.joinCode)).toMatchObject({ status: 200 });
    });

    test('keeps the members', async () => {
      const member = await api.createMember(owner);
      expect((await renewCode(owner)).body.members).toMatchObject([{ userId: member.id }]);
    });

    test('is refused to a member', async () => {
      const member = await api.createMember(owner);
      expect(await renewCode(member)).toMatchObject(buildError(404, 'not_found'));
    });
  });

  describe('removing a member', () => {
    test('is allowed to the owner', async () => {
      const member = await api.createMember(owner);
      expect(await removeMember(owner, member)).toMatchObject({ status: 204 });
      expect(await member.send('GET', '/groups')).toMatchObject({ joined: [] });
    });

    test('is allowed to that member', async () => {
      const member = await api.createMember(owner);
      expect(await removeMember(member, member)).toMatchObject({ status: 204 });
      expect(await owner.getOwnGroup()).toMatchObject({ members: [] });
    });

    test('who has already left is 404', async () => {
      const member = await api.createMember(owner);
      await removeMember(member, member);
      expect(await removeMember(owner, member)).toMatchObject(buildError(404, 'not_found'));
    });

    test("ends their view of the group's running test", async () => {
      const member = await api.createMember(owner);
      const { id } = await owner.raiseIncident({ isTest: true });
      getSuccessBody(await member.respondWith(id, 'accept'));
      await removeMember(owner, member);
      expect(await member.request('GET', `/incidents/${id}`)).toMatchObject({ status: 404 });
    });

    test('is refused to another member', async () => {
      const member = await api.createMember(owner);
      const otherMember = await api.createMember(owner);
      expect(await removeMember(otherMember, member)).toMatchObject(buildError(404, 'not_found'));
    });
  });
});
