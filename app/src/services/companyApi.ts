import { endpoints } from '@b2b/domain';
import { api } from './api';
import { mutation, pagedQuery, query, wholeQuery } from './bind';

const companyApi = api.injectEndpoints({
  endpoints: build => ({
    listCompanies: pagedQuery(build, endpoints.listCompanies, { providesTags: ['Company'] }),
    getCompany: query(build, endpoints.getCompany, { providesTags: ['Company'] }),
    createCompany: mutation(build, endpoints.createCompany, { invalidatesTags: ['Company'] }),
    updateCompany: mutation(build, endpoints.updateCompany, { invalidatesTags: ['Company'] }),
    listAddresses: wholeQuery(build, endpoints.listAddresses, { providesTags: ['Address'] }),
    createAddress: mutation(build, endpoints.createAddress, { invalidatesTags: ['Address'] }),
    updateAddress: mutation(build, endpoints.updateAddress, { invalidatesTags: ['Address'] }),
    deleteAddress: mutation(build, endpoints.deleteAddress, { invalidatesTags: ['Address'] }),
  }),
});

export const {
  useListCompaniesInfiniteQuery,
  useGetCompanyQuery,
  useCreateCompanyMutation,
  useUpdateCompanyMutation,
  useListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
} = companyApi;
