import { endpoints } from '@b2b/domain';
import { api } from './api';
import { mutation } from './bind';

// Price lists show each product's name and list price, and products their category's name.
const changesProducts = { invalidatesTags: ['Product', 'Price'] } as const;
const changesCategories = { invalidatesTags: ['Category', 'Product'] } as const;

const catalogueAdminApi = api.injectEndpoints({
  endpoints: build => ({
    createProduct: mutation(build, endpoints.createProduct, changesProducts),
    updateProduct: mutation(build, endpoints.updateProduct, changesProducts),
    addProductImage: mutation(build, endpoints.addProductImage, changesProducts),
    deleteProductImage: mutation(build, endpoints.deleteProductImage, changesProducts),
    createCategory: mutation(build, endpoints.createCategory, changesCategories),
    updateCategory: mutation(build, endpoints.updateCategory, changesCategories),
    deleteCategory: mutation(build, endpoints.deleteCategory, changesCategories),
    importProducts: mutation(build, endpoints.importProducts, {
      invalidatesTags: (_report, _error, { query }) =>
        query?.dryRun ? [] : ['Product', 'Price', 'Category'],
    }),
  }),
});

export const {
  useCreateProductMutation,
  useUpdateProductMutation,
  useAddProductImageMutation,
  useDeleteProductImageMutation,
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useDeleteCategoryMutation,
  useImportProductsMutation,
} = catalogueAdminApi;
