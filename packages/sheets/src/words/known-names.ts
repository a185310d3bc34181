import { firstWord } from './words';

// Common names only settle doubts ("Costa e Silva", "Ana e Maria Clara"). A name that is in neither list is still read.

function setOf(names: string): Set<string> {
  return new Set(names.split(/\s+/));
}

const GIVEN_NAMES = setOf(`adam adriana adriano agustin alan alberto alejandra alejandro alessandra alex alexander
  alexandre alice alicia aline amanda amelia amy ana anderson andre andrea andreia andres andrew angela ann anna anne
  anthony antonia antonio aparecida arthur artur ashley augusto barbara beatriz bela ben benjamin bernardo beth beto bia
  bianca bill bob brenda breno brian bruna bruno caio camila carla carlos carmen carol carolina caroline catarina
  catherine cecilia celia cesar charles charlotte chloe chris christopher cida claire clara claudia claudio cristiane
  cristina dan dani daniel daniela danilo davi dave david debora denise diana diego diogo dolores douglas duda edson edu
  eduarda eduardo edward elaine elena eliana eliane elisa elizabeth ella emilia emily emma enrique enzo eric erica ester
  eva fabiana fabio fatima felipe fernanda fernando filipe flavia flavio francisca francisco frank gabi gabriel gabriela
  george geraldo gilberto giovana giovanna gloria grace guadalupe guilherme guillermo gustavo hannah harry heitor helen
  helena heloisa henrique henry hugo ian ignacio igor ines irene isabel isabela isabella isadora jack jacob james jane
  javier jean jennifer jessica jim joana joao joaquim joe john jonas jorge jose josefa joseph josh juan juana julia
  juliana julie julio karen karina kate kevin lara larissa laura lauren leandro leo leonardo leticia liam lily linda lisa
  livia lorena lorenzo luana lucas lucia luciana luciano lucy luis luisa luiz luiza luke manoel manuel manuela marcela
  marcelo marcia marcio marco marcos margaret maria mariana marie marina mario mark marta mary mateo mateus matheus matt
  matthew mauricio mauro megan melissa mia michael michele michelle miguel mike monica murilo nancy natalia nelson nick
  nicolas nicole nina noah olga oliver olivia oscar otavio pablo patricia patrick paul paula paulo pedro peter pilar
  priscila rachel rafa rafael rafaela raimundo ramon raquel raul rebeca rebecca regina renan renata renato ricardo richard
  rita robert roberta roberto rodrigo rogerio ronaldo rosa rosana rose rubens rui ruth ryan sabrina sam samuel sandra sara
  sarah sebastian sebastiao sergio silvia simone sofia sonia sophia sophie stephen steve steven sue sueli susan susana
  tania tatiana teresa tereza thais theo thiago tiago tim tom tomas valentina valeria vanessa vera veronica vicente victor
  victoria vinicius vitor vitoria viviane wagner will william yasmin ze zoe`);

const SURNAMES = setOf(`abreu aguiar aguilar albuquerque alencar almeida alonso alvarez alves amaral amorim andrade
  antunes aragao araujo assis avila azevedo barbosa barreto barros bastos batista bezerra bittencourt borges braga brandao
  brito brown bueno cabral camara camargo campos cardoso carneiro carvalho castillo castro cavalcante cavalcanti chaves
  chavez coelho cordeiro correa correia costa coutinho couto cruz cunha davis dias diaz diniz dominguez duarte faria
  farias fernandes fernandez ferraz ferreira figueiredo flores fonseca fontes franca franco freire freitas furtado galvao
  garcia gomes gomez goncalves gonzalez gouveia guedes guerra guimaraes gutierrez guzman hernandez herrera jimenez johnson
  jones lacerda leal leao leite lemos leon lima lins lobo lopes lopez luna luz macedo machado maciel magalhaes maia
  marques martinez martins matos mattos medeiros medina meireles mello melo mendes mendez mendonca mendoza menezes
  mesquita miller miranda molina monteiro moraes morais morales moreira moreno mota moura munoz nascimento navarro neves
  nobrega nogueira nunes oliveira ortega ortiz pacheco paiva passos paz peixoto pereira perez pimentel pinheiro pinto
  pires porto prado queiroz ramirez ramos rego reis resende reyes rezende ribeiro rios rivera rocha rodrigues rodriguez
  romero ruiz sa sales sampaio sanchez santana santos serra silva silveira simoes siqueira smith soares sousa souza
  tavares teixeira teles toledo torres vale valle vargas vasconcelos vasconcellos vasquez vaz vazquez vega veiga viana
  vieira williams wilson xavier`);

export function startsWithGivenName(text: string): boolean {
  return GIVEN_NAMES.has(firstWord(text));
}

export function startsWithSurname(text: string): boolean {
  return SURNAMES.has(firstWord(text));
}
