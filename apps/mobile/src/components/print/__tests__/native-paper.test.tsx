import { today, type User } from '@qr-attendance/rules';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ComponentType } from 'react';

import ReportTab from '@/app/(signed-in)/room/[roomId]/(tabs)/report';
import ImportSheet from '@/app/(signed-in)/room/[roomId]/import';
import PrintSheet from '@/app/(signed-in)/room/[roomId]/print';
import { RoomContext } from '@/components/rooms/hooks';
import { showToast } from '@/components/ui/toast';
import { SignedInContext } from '@/lib/workspace/hooks';
import { openWorkspace, type Workspace } from '@/lib/workspace/workspace';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get size() {
      return mockFiles.get(this.uri)!.length;
    }
    bytes = async () => mockFiles.get(this.uri);
    delete = () => mockFiles.delete(this.uri);
    async move(to: { uri: string }) {
      mockFiles.set(to.uri, mockFiles.get(this.uri)!);
      this.delete();
    }
  },
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({}),
  useIsFocused: () => true,
  useFocusEffect: () => {},
}));
jest.mock('@/components/ui/toast');

const call = jest.fn();
let workspace: Workspace;
let roomId: string;

beforeEach(async () => {
  jest.clearAllMocks();
  mockFiles.clear();
  jest.mocked(printAsync).mockResolvedValue();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    mockFiles.set('file:///cache/Print/1.pdf', Buffer.from(html));
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
  });
  workspace = await openWorkspace('organizer', call);
  await workspace.store.updateRecord(() => ({
    cursor: '1',
    lastSyncedAt: new Date().toISOString(),
  }));
  const { actions } = workspace;
  roomId = await actions.createRoom({ name: 'Judo 5/B', description: null });
  const ken = { name: 'Ken Ito', externalId: '41', notes: null };
  const participantId = await actions.addParticipant(roomId, ken);
  await actions.mark({ roomId, date: today(), participantId }, 'present', 'scan');
  await actions.finish({ roomId, date: today() });
});

afterEach(() => act(() => workspace.close('always')));

function show(Screen: ComponentType) {
  render(
    <SignedInContext value={{ user: {} as User, expired: false, workspace }}>
      <RoomContext value={workspace.store.view.in(roomId).room!}>
        <Screen />
      </RoomContext>
    </SignedInContext>,
  );
}

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const textOf = (uri = '') => String(mockFiles.get(uri));

function offerFile(bytes: Uint8Array) {
  const asset = { uri: 'file:///cache/picked', name: 'judo.csv', lastModified: 0 };
  mockFiles.set(asset.uri, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

test('cards become an A4 PDF that opens in the print dialog', async () => {
  show(PrintSheet);
  await press('Print 1 card');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
  const [{ uri }] = jest.mocked(printAsync).mock.calls[0];
  expect(uri).toBe('file:///cache/QR cards, Judo 5 B.pdf');
  expect(textOf(uri)).toMatch(/<svg.*Ken Ito.*Judo 5\/B/s);
});

test('a large room is printed in batches that hold everyone once', async () => {
  for (let number = 100; number < 340; number++) {
    await workspace.actions.addParticipant(roomId, {
      name: `Pupil ${number}`,
      externalId: null,
      notes: null,
    });
  }
  const printedNames = async (button: string) => {
    jest.mocked(printAsync).mockClear();
    await press(button);
    await waitFor(() => expect(printAsync).toHaveBeenCalled(), { timeout: 30_000 });
    return textOf(jest.mocked(printAsync).mock.calls[0][0].uri).match(/Ken Ito|Pupil \d+/g);
  };
  show(PrintSheet);
  expect(new Set(await printedNames('Print 240 cards')).size).toBe(240);
  await press('Next batch');
  expect(await printedNames('Print 1 card')).toEqual(['Pupil 339']);
}, 60_000);

test.each([
  ['Print 1 card', PrintSheet],
  ['Export PDF', ReportTab],
])('%s waits until the device holds everything', async (name, Screen) => {
  show(Screen);
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(() => workspace.store.updateRecord(() => ({ partway: true })));
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('closing the print dialog is no failure, but a full disk is', async () => {
  show(PrintSheet);
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await press('Print 1 card');
  await waitFor(() => expect(screen.queryByText(/Preparing/)).toBeNull());
  expect(printAsync).toHaveBeenCalled();
  expect(showToast).not.toHaveBeenCalled();

  jest.mocked(printToFileAsync).mockRejectedValue(new Error('No space left'));
  await press('Print 1 card');
  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith('The PDF could not be made', {
      tone: 'red',
      detail: 'No space left',
    }),
  );
});

test('the report opens in the share sheet as a PDF', async () => {
  show(ReportTab);
  await screen.findByLabelText('Ken Ito, 41: sessions 1, present 1, absent 0, 100%');
  await press('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(options).toMatchObject({ mimeType: 'application/pdf' });
  expect(textOf(uri)).toMatch(/Ken Ito.*<td>P<\/td>.*100%/);
});

test('a picked file is previewed, its copy deleted, and only new names and IDs are sent', async () => {
  jest.spyOn(workspace.sync, 'now').mockResolvedValue(true);
  call.mockResolvedValue({ added: 1, skipped: 0 });
  offerFile(Buffer.from('\ufeffName,Phone,ID\nTeo Núñez,5550157,57\nKen Ito,5550141,41'));
  show(ImportSheet);
  await press('Choose file');
  await screen.findByText('ID already in room');
  expect(mockFiles.size).toBe(0);
  await press('Add 1 participant');
  await screen.findByText('1 added, 1 skipped');
  expect(call.mock.calls[0][0].body.rows).toEqual([{ name: 'Teo Núñez', externalId: '57' }]);
});

test.each([
  [/not UTF-8/, Buffer.from('Name\nTeo Núñez', 'latin1')],
  [/larger than 10 MB/, Buffer.alloc(11 * 2 ** 20)],
])('a picked file is refused with %s', async (message, bytes) => {
  offerFile(bytes);
  show(ImportSheet);
  await press('Choose file');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(mockFiles.size).toBe(0);
});
