import { endpoints } from '@b2b/domain';
import { route } from '../http/route';
import { addAddress, deleteAddress, listAddresses, updateAddress } from './addresses';
import { addCompany, listCustomers, readCustomer, updateCustomer } from './companies';

export const companyRoutes = [
  route(endpoints.listCompanies, ({ db, query }) => listCustomers(db, query)),

  route(endpoints.getCompany, ({ db, params }) => readCustomer(db, params.id)),

  route(endpoints.createCompany, ({ db, body }) =>
    db.transact(tx => addCompany(tx, 'customer', body)),
  ),

  route(endpoints.updateCompany, ({ db, params, body }) =>
    db.transact(tx => updateCustomer(tx, params.id, body)),
  ),

  route(endpoints.listAddresses, ({ db, caller, query }) => listAddresses(db, caller, query)),

  route(endpoints.createAddress, ({ db, caller, body }) =>
    db.transact(tx => addAddress(tx, caller, body)),
  ),

  route(endpoints.updateAddress, ({ db, caller, params, body }) =>
    db.transact(tx => updateAddress(tx, caller, params.id, body)),
  ),

  route(endpoints.deleteAddress, ({ db, caller, params }) =>
    db.transact(tx => deleteAddress(tx, caller, params.id)),
  ),
];
