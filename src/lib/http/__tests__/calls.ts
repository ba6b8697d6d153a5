export function post(body: BodyInit | null, headers: HeadersInit = {}): Request {
  const init = { method: 'POST', body, headers, duplex: 'half' };
  return new Request('http://server.test/echo', init);
}

export async function answer(response: Promise<Response>) {
  const { status } = await response;
  return { status, ...(await (await response).json()) };
}
