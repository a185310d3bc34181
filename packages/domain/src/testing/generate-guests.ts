import type { NewParty } from '../operations/person-input';
import { seededRandom } from '../seeded-random';

const words = (text: string): string[] => text.trim().split(/\s+/);

const GIVEN = words(`
  Adriana Alberto Alice Álvaro Amanda Ana André Antônio Arthur Bárbara Beatriz Benício Bernardo Bianca Breno Bruna
  Caio Camila Carlos Carolina Cecília Célia César Clara Cláudio Cristina Daniel Davi Débora Denise Diego Eduardo Elisa
  Emanuel Érica Estela Fábio Felipe Fernanda Flávia Francisco Gabriel Giovana Guilherme Gustavo Heitor Helena Henrique
  Igor Inês Isabela Ivan Joana João Jorge José Júlia Kátia Laura Leonardo Letícia Lia Lívia Lorena Lucas Luísa Manoel
  Marcelo Márcia Maria Marina Mateus Miguel Mônica Murilo Natália Nelson Nicolas Olívia Otávio Patrícia Paulo Pedro
  Priscila Rafael Raquel Regina Renato Ricardo Roberta Rodrigo Samuel Sandra Sérgio Sílvia Sofia Tatiana Teresa Thiago
  Tomás Úrsula Valéria Vera Vicente Vinícius Vitória Wagner Yasmin Zélia`);
const FAMILY = words(`
  Abreu Aguiar Albuquerque Almeida Alves Amaral Andrade Antunes Aragão Araújo Assis Azevedo Barbosa Barros Batista
  Becker Bezerra Bianchi Borges Braga Brito Cabral Camargo Campos Cardoso Carneiro Carvalho Castro Cavalcanti Chaves
  Coelho Conceição Cordeiro Correia Costa Coutinho Cruz Cunha Dantas Dias Duarte Esteves Falcão Farias Fernandes
  Ferreira Figueiredo Fonseca Fontes Franco Freitas Furtado Garcia Gomes Gonçalves Guerra Guimarães Haddad Hoffmann
  Leão Leite Lemos Lima Lopes Macedo Machado Magalhães Marques Martins Matos Medeiros Melo Mendonça Menezes Miranda
  Monteiro Moraes Moreira Mota Müller Nakamura Nascimento Neves Nunes Oliveira Pacheco Paiva Peixoto Pereira Pinheiro
  Pires Prado Queiroz Ramos Reis Rezende Ribeiro Rocha Rodrigues Rossi Santana Santos Schmidt Silva Siqueira Soares
  Souza Tanaka Teixeira Toledo Torres Vargas Vasconcelos Viana Vieira Xavier Zanetti`);
const COMPANION_COUNTS = [0, 0, 0, 0, 1, 1, 1, 2, 2, 3];
const SEATS_PER_TABLE = 10;

export function seededIds(random: () => number): () => string {
  const hex = (): string => Math.floor(random() * 16).toString(16);
  return () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, hex);
}

/** A made-up list of exactly `people` people, the same for the same seed. */
export function generateGuests(people: number, seed: number): NewParty[] {
  const random = seededRandom(seed);
  const newId = seededIds(random);
  const pick = <Item>(items: readonly Item[]): Item => items[Math.floor(random() * items.length)] as Item;
  const parties: NewParty[] = [];
  for (let seated = 0; seated < people;) {
    const family = pick(FAMILY);
    const companions = Math.min(pick(COMPANION_COUNTS), people - seated - 1);
    parties.push({
      id: newId(),
      name: [pick(GIVEN), ...(random() < 0.6 ? [pick(FAMILY)] : []), family].join(' '),
      phone: random() < 0.9 ? `+555199${String(Math.floor(random() * 1e7)).padStart(7, '0')}` : undefined,
      table: String(Math.floor(seated / SEATS_PER_TABLE) + 1),
      companions: Array.from({ length: companions }, () => ({
        id: newId(),
        name: random() < 0.92 ? `${pick(GIVEN)} ${family}` : undefined,
        band: random() < 0.2 ? 'child' : 'adult',
      })),
    });
    seated += 1 + companions;
  }
  return parties;
}
