import { Module } from '@nestjs/common';
import { ModelModule } from '../model/model.module';
import { RecipesController } from './recipes.controller';
import { RecipesService } from './recipes.service';

@Module({ imports: [ModelModule], controllers: [RecipesController], providers: [RecipesService] })
export class RecipesModule {}
