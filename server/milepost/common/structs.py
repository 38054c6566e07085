import msgspec


class CamelStruct(msgspec.Struct, rename="camel", kw_only=True):
    """Base of responses with thousands of rows, where a DRF serializer is too slow."""
