import { Module } from '@nestjs/common';
import { SwipesController } from './swipes.controller.ts';
import { Swipes } from './swipes.service.ts';

@Module({ controllers: [SwipesController], providers: [Swipes] })
export class SwipesModule {}
