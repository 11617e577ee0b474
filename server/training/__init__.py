"""Renders blister packs and trains the pocket networks. The server does not import it."""
