import { Module } from '@nestjs/common';
import { FavouritesController } from './favourites.controller.ts';
import { Favourites } from './favourites.service.ts';

@Module({ controllers: [FavouritesController], providers: [Favourites], exports: [Favourites] })
export class FavouritesModule {}
