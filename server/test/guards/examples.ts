import { type Endpoint, type EndpointName, endpoints, urlOf } from '@b2b/domain';
import sharp from 'sharp';
import { inDays, PASSWORD, type Person, supplierForm } from '../support/people';

export interface Example {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  file?: string | Uint8Array;
}

/** A buyer's records, and a well-formed request about them for every endpoint. */
export async function buildExamples(staff: Person) {
  const customer = await staff.addCustomer('Private Customer');
  const { admin } = customer;
  const owner = await admin.invite('buyer', { orderLimit: '0' });
  const category = await staff.call('createCategory', {
    body: { name: `Bolts ${customer.id.slice(0, 8)}` },
  });
  const product = await staff.addProduct({ categoryId: category.id, brand: 'Norvik' });
  const productId = product.id;
  const file = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { imageIds } = await staff.call('addProductImage', { params: { id: productId }, file });
  const term = { productId, price: '7.7319', validFrom: inDays(0), validTo: inDays(9) };
  await staff.call('savePrice', { params: { id: customer.id }, body: term });
  const order = await owner.order([product, 1]);
  const { fingerprint } = await owner.setLine(productId, 2);
  const asking = {
    neededBy: inDays(9),
    note: 'Soon',
    lines: [
      { productId, qty: 2 },
      { freeText: 'Jig', qty: 1 },
    ],
  };
  const rfq = await owner.call('createRfq', { body: asking });
  const lines = [{ rfqLineIndex: 0, unitPrice: '7', vatRate: '0.07' }];
  const offer = { lines, leadDays: 2, validUntil: inDays(5), label: 'Express', note: 'By van' };
  const quote = await staff.call('createQuote', { params: { id: rfq.id }, body: offer });
  const inviting = {
    email: 'new@example.com',
    role: 'admin',
    orderLimit: null,
    companyId: customer.id,
  } as const;
  const invite = await admin.call('createInvite', { body: inviting });

  const about = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });
  const paging = { page: 1, pageSize: 100 };
  const ofCompany = { query: { companyId: customer.id, ...paging } };
  const link = { token: 'no-such-link', password: PASSWORD, name: 'Kim', locale: 'de' };
  const address = {
    label: 'Dock',
    lines: '2 Pier',
    city: 'Kiel',
    postcode: '24103',
    country: 'DE',
  };
  const reason = { reason: 'Changed plans' };
  const productFields = {
    sku: `NEW-${customer.id.slice(0, 8)}`,
    name: 'Washer',
    listPrice: '1',
    brand: 'Norvik',
    categoryId: category.id,
    description: 'Flat',
    specs: { Thread: 'M8' },
    unit: 'pc',
    packSize: 1,
    vatRate: '0.07',
    onHand: 5,
    lowStockAt: 1,
    archived: false,
  };
  const examples: Record<EndpointName, Example> = {
    health: {},
    setUp: { body: supplierForm },
    logIn: { body: { email: 'nobody@example.com', password: PASSWORD } },
    refresh: { body: { refreshToken: 'stale' } },
    logOut: { body: { refreshToken: 'stale' } },
    previewInvite: { body: link },
    acceptInvite: { body: link },
    previewReset: { body: link },
    resetPassword: { body: link },
    getProfile: {},
    updateProfile: { body: { name: 'Jo', phone: '555', locale: 'en' } },
    changePassword: { body: { currentPassword: 'not this', password: PASSWORD } },
    listMembers: ofCompany,
    updateMember: about(customer.buyer.member, { role: 'buyer', orderLimit: null, active: true }),
    createResetLink: about(admin.member),
    listInvites: ofCompany,
    createInvite: { body: { ...inviting, email: 'newer@example.com' } },
    revokeInvite: about(invite),
    listCompanies: { query: { q: 'Private', ...paging } },
    getCompany: about(customer),
    createCompany: { body: { name: 'Another', vatId: 'DE1' } },
    updateCompany: about(customer, { vatId: 'DE2' }),
    listAddresses: ofCompany,
    createAddress: { body: address },
    updateAddress: about({ id: admin.addressId }, address),
    deleteAddress: about(await admin.call('createAddress', { body: address })),
    listCategories: {},
    createCategory: { body: { name: 'Nuts', parentId: category.id } },
    updateCategory: about(category, { name: category.name, parentId: null }),
    deleteCategory: about(category),
    getProduct: about(product),
    createProduct: { body: productFields },
    updateProduct: about(product, { ...productFields, sku: product.sku }),
    addProductImage: { ...about(product), file },
    deleteProductImage: { params: { id: productId, imageId: imageIds[0] } },
    searchProducts: {
      query: {
        q: 'part',
        categoryId: category.id,
        brand: 'Norvik',
        findBrand: 'n',
        sort: 'price',
        ...paging,
      },
    },
    lookUpProducts: { body: { text: `${product.sku} 4` } },
    importProducts: { query: { dryRun: false }, file: 'sku,name,listPrice\nCSV-1,Pin,1' },
    importPrices: { ...about(customer), file: `sku,price\n${product.sku},7.7319` },
    listPrices: { ...about(customer), query: { q: 'part', ...paging } },
    savePrice: about(customer, term),
    deletePrice: { params: { id: customer.id, productId }, query: { validFrom: inDays(0) } },
    getCart: {},
    setCartLine: { params: { productId }, body: { qty: 2 } },
    addCartLines: { body: { lines: [{ productId, qty: 1 }] } },
    removeCartQuote: { params: { quoteId: quote.id } },
    dismissCartNotices: {},
    placeOrder: {
      body: { addressId: admin.addressId, fingerprint, poRef: 'PO-1', note: 'Gate 2' },
    },
    listOrders: { query: { scope: 'all', state: 'pending_approval', ...paging } },
    getOrder: about(order),
    approveOrder: about(order, reason),
    rejectOrder: about(order, reason),
    cancelOrder: about(order, reason),
    advanceOrder: about(order, { state: 'shipped', trackingNo: 'JD01' }),
    reorder: about(order),
    createRfq: { body: asking },
    listRfqs: { query: { scope: 'all', state: 'quoted', ...paging } },
    countAwaitingRfqs: {},
    getRfq: about(rfq),
    createQuote: about(rfq, offer),
    acceptQuote: about(quote),
    withdrawQuote: about(quote, reason),
    closeRfq: about(rfq, reason),
  };
  return { examples, customer, owner, order, rfq, secretPrice: term.price };
}

/** Sends a request as it is, however ill-formed, and gives whatever comes back. */
export async function send(as: Person, name: EndpointName, { body, file, ...address }: Example) {
  const endpoint: Endpoint = endpoints[name];
  const form = new FormData();
  form.append('file', new Blob([file ?? '']), 'upload');
  const json =
    body === undefined ? body : new Blob([JSON.stringify(body)], { type: 'application/json' });
  const response = await fetch(as.serverUrl() + urlOf(endpoint, address), {
    method: endpoint.method,
    body: file === undefined ? json : form,
    headers: as.tokens && { authorization: `Bearer ${as.tokens.accessToken}` },
  });
  return { status: response.status, text: await response.text() };
}
