import { standardSchemaResolver } from '@hookform/resolvers/standard-schema'
import { useForm } from 'react-hook-form'

/** A form checked by the same schema from `core` that the server uses. */
export const useSchemaForm = (schema, defaultValues) => useForm({ resolver: standardSchemaResolver(schema), defaultValues })
